import { clsx } from 'clsx';
import { xorBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import type { Selection } from '../hooks/useSelection';
import { useCommonWords } from '../i18n/common';
import { Toolbar } from './Page';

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

interface TickProps {
  label: string;
  checked: boolean;
  mixed?: boolean;
  onChange: () => void;
}

function Tick({ label, mixed = false, ...input }: TickProps): ReactElement {
  const showMixed = (box: HTMLInputElement | null): void => {
    if (box) box.indeterminate = mixed;
  };
  return (
    <label className="grid h-9 w-10 cursor-pointer place-items-center pointer-coarse:size-11">
      <input ref={showMixed} type="checkbox" aria-label={label} className="size-4" {...input} />
    </label>
  );
}

function TickAll<Row>({ selection }: { selection: Selection<Row> }): ReactNode {
  const t = useCommonWords();
  const { selectable, selected, select } = selection;
  const all = selected.length === selectable.length;
  return (
    selectable.length > 0 && (
      <Tick
        label={t('selectAll')}
        checked={all}
        mixed={!all && selected.length > 0}
        onChange={() => select(all ? [] : selectable)}
      />
    )
  );
}

function TickRow<Row extends { id: string }>({
  selection,
  row,
}: {
  selection: Selection<Row>;
  row: Row;
}): ReactNode {
  const t = useCommonWords();
  const isRow = ({ id }: Row): boolean => id === row.id;
  return (
    selection.selectable.some(isRow) && (
      <Tick
        label={t('selectRow', { name: selection.nameOf(row) })}
        checked={selection.selected.some(isRow)}
        onChange={() => selection.select(xorBy(selection.selected, [row], ({ id }) => id))}
      />
    )
  );
}

export function Table<Row extends { id: string }>({
  label,
  columns,
  rows,
  selection,
}: TableProps<Row>): ReactElement {
  const t = useCommonWords();
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto">
      <table aria-label={label} className="w-full">
        <thead className="text-caption whitespace-nowrap text-muted">
          <tr className="border-b">
            {selection && (
              <td className="w-10">
                <TickAll selection={selection} />
              </td>
            )}
            {columns.map(({ heading, align }, place) => (
              <th
                key={place}
                scope="col"
                className={clsx('px-2.5 py-2 font-normal', align ? 'text-end' : 'text-start')}
              >
                {heading ?? <span className="sr-only">{t('actions')}</span>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id} className="border-b hover:bg-surface has-checked:bg-accent-tint">
              {selection && (
                <td>
                  <TickRow selection={selection} row={row} />
                </td>
              )}
              {columns.map(({ cell, align, wraps }, place) => (
                <td
                  key={place}
                  className={clsx(
                    'px-2.5 py-2',
                    align && 'text-end',
                    wraps ? 'min-w-44 wrap-anywhere' : 'whitespace-nowrap',
                  )}
                >
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface SelectionBarProps {
  count: number;
  /** Follows the count: "1 selected · 1 slot left". */
  note?: string | undefined;
  /** The buttons. They are disabled while nothing is selected. */
  children: ReactNode;
}

/** Goes under a table, and stays in view while a long one scrolls. */
export function SelectionBar({ count, note, children }: SelectionBarProps): ReactElement {
  const t = useCommonWords();
  const buttons = (
    <fieldset disabled={count === 0} className="flex flex-wrap gap-2">
      {children}
    </fieldset>
  );
  return (
    <div className="sticky bottom-0 -my-3 bg-page py-3">
      <Toolbar actions={buttons}>
        <p role="status" className="text-caption text-muted">
          {t('selected', { count })}
          {note && ` · ${note}`}
        </p>
      </Toolbar>
    </div>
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
