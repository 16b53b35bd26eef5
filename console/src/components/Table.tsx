import { clsx } from 'clsx';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import type { Selection } from '../hooks/useSelection';
import { useCommonWords } from '../i18n/common';
import { TickAll, TickRow } from './TableTicks';

export interface Column<Row> {
  /** Leave it out for a column of buttons. */
  heading?: string;
  cell: (row: Row) => ReactNode;
  /** `end` for amounts and buttons. */
  align?: 'end';
  /** For free text. Every other column stays on one line. */
  wraps?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  selection?: Selection<Row> | undefined;
}

// On a phone a row is a block: its first cell, then each other cell on a line beside its heading.
const ROW = 'grid-cols-[auto_minmax(0,1fr)] items-center border-b max-sm:grid';
const LATER_CELL =
  'col-start-2 items-baseline justify-between gap-3 before:shrink-0 before:text-caption before:text-muted max-sm:flex max-sm:py-0.5 max-sm:text-end max-sm:whitespace-normal max-sm:before:content-[attr(data-heading)] max-sm:has-[>:empty]:hidden';

export function Table<Row extends { id: string }>({
  label,
  columns,
  rows,
  selection,
}: TableProps<Row>): ReactElement {
  const t = useCommonWords();
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto">
      <table aria-label={label} className="w-full max-sm:table-fixed">
        <thead
          className={clsx(
            'text-caption whitespace-nowrap text-muted',
            !selection && 'max-sm:hidden',
          )}
        >
          <tr className={ROW}>
            {selection && (
              <td className="w-10">
                <TickAll selection={selection} />
              </td>
            )}
            {columns.map(({ heading, align }, place) => (
              <th
                key={place}
                scope="col"
                className={clsx(
                  'px-2.5 py-2 font-normal',
                  align ? 'text-end' : 'text-start',
                  place > 0 && 'max-sm:hidden',
                )}
              >
                {heading ?? <span className="sr-only">{t('actions')}</span>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={row.id}
              className={clsx(ROW, 'hover:bg-surface has-checked:bg-accent-tint max-sm:pb-2')}
            >
              {selection && (
                <td>
                  <TickRow selection={selection} row={row} />
                </td>
              )}
              {columns.map(({ heading, cell, align, wraps }, place) => (
                <td
                  key={place}
                  data-heading={heading}
                  className={clsx(
                    'px-2.5 py-2',
                    align && 'text-end',
                    wraps ? 'wrap-anywhere sm:min-w-44' : 'whitespace-nowrap',
                    place > 0 ? LATER_CELL : 'col-start-2 max-sm:whitespace-normal',
                  )}
                >
                  <div className="min-w-0">{cell(row)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** The second click of a double click would land on the row that moves up. */
function ignoreRepeat(event: MouseEvent): void {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

/** The buttons at the end of a row that leaves its list once it is decided. */
export function RowButtons(fieldset: { disabled: boolean; children: ReactNode }): ReactElement {
  return (
    <fieldset
      className="flex items-center justify-end gap-x-4"
      onClickCapture={ignoreRepeat}
      {...fieldset}
    />
  );
}

/** A cell with a muted line under its main one. */
export function TwoLines({
  caption,
  children,
}: {
  caption: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {children}
      <span className="block text-caption text-muted">{caption}</span>
    </>
  );
}
