import { useId, useState } from 'react';

export interface Selection<Row> {
  /** The rows that get a checkbox. */
  selectable: Row[];
  selected: Row[];
  nameOf: (row: Row) => string;
  select: (rows: Row[]) => void;
  /** The element that holds the buttons which act on the selection. */
  buttonsId: string;
}

/** A row leaves the selection when a live refresh takes it out of `selectable`, or changes its key. */
export function useSelection<Row extends { id: string }>(
  selectable: Row[],
  nameOf: (row: Row) => string,
  keyOf: (row: Row) => string = (row) => row.id,
): Selection<Row> {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const buttonsId = useId();
  return {
    buttonsId,
    selectable,
    selected: selectable.filter((row) => keys.has(keyOf(row))),
    nameOf,
    select: (rows) => setKeys(new Set(rows.map(keyOf))),
  };
}
