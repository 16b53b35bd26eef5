import { useState } from 'react';

export interface Selection<Row> {
  /** The rows that get a checkbox. */
  selectable: Row[];
  selected: Row[];
  nameOf: (row: Row) => string;
  select: (rows: Row[]) => void;
}

/** A row that a live refresh takes out of `selectable` leaves the selection too. */
export function useSelection<Row extends { id: string }>(
  selectable: Row[],
  nameOf: (row: Row) => string,
): Selection<Row> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return {
    selectable,
    selected: selectable.filter((row) => ids.has(row.id)),
    nameOf,
    select: (rows) => setIds(new Set(rows.map((row) => row.id))),
  };
}
