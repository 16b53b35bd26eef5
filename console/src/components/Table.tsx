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
  /** Understood without its heading, which a stacked row then leaves out. */
  selfEvident?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  selection?: Selection<Row> | undefined;
}

const MANY_COLUMNS = 6;

// Without room for columns, a row's cells follow each other like words, each under its heading.
const ROW = 'relative flex-wrap items-baseline gap-x-3 gap-y-1.5 border-b stacked:flex';
const CELL =
  'px-2.5 py-2 before:text-caption before:text-muted stacked:p-0 stacked:text-start stacked:whitespace-normal stacked:before:content-[attr(data-heading)] stacked:has-[>:empty]:hidden';
const FREE_TEXT = 'min-w-32 wrap-anywhere @6xl:min-w-44 stacked:min-w-11/20 stacked:grow';

export function Table<Row extends { id: string }>({
  label,
  columns,
  rows,
  selection,
}: TableProps<Row>): ReactElement {
  const t = useCommonWords();
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className={clsx(
        'relative overflow-x-auto',
        columns.length < MANY_COLUMNS ? '@container/few-columns' : '@container/many-columns',
      )}
    >
      <table aria-label={label} className="w-full stacked:table-fixed">
        <thead
          className={clsx(
            'text-caption whitespace-nowrap text-muted',
            !selection && 'stacked:hidden',
          )}
        >
          <tr className={ROW}>
            {selection && (
              <td className="w-10 stacked:w-auto">
                <TickAll selection={selection} />
              </td>
            )}
            {columns.map(({ heading, align }, place) => (
              <th
                key={place}
                scope="col"
                className={clsx(
                  'px-2.5 py-2 font-normal stacked:hidden',
                  align ? 'text-end' : 'text-start',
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
              className={clsx(
                ROW,
                'hover:bg-surface has-checked:bg-accent-tint stacked:py-3 stacked:pr-1',
                selection ? 'stacked:pl-11' : 'stacked:pl-1',
              )}
            >
              {selection && (
                <td className="top-0.5 left-0 stacked:absolute">
                  <TickRow selection={selection} row={row} />
                </td>
              )}
              {columns.map(({ heading, cell, align, wraps, selfEvident }, place) => (
                <td
                  key={place}
                  data-heading={place === 0 || selfEvident ? undefined : heading}
                  className={clsx(
                    CELL,
                    align && 'text-end',
                    wraps ? FREE_TEXT : 'whitespace-nowrap',
                    place === 0 && 'stacked:basis-full',
                    !heading && 'ml-auto [[data-heading]+&]:self-center',
                  )}
                >
                  <div>{cell(row)}</div>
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
      className="flex items-center justify-end gap-x-4 stacked:flex-wrap stacked:gap-2 stacked:*:inline-flex stacked:*:min-h-11 stacked:*:items-center stacked:*:rounded-control stacked:*:border stacked:*:bg-page stacked:*:px-3.5 stacked:*:font-bold"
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
