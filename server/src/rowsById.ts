import { found } from './refusal';

interface Identified {
  id: string;
}

function mapById<Row extends Identified>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Gives the function that looks up one of these rows, which must be there. */
export function lookUpIn<Row extends Identified>(rows: Row[]): (id: string) => Row {
  const byId = mapById(rows);
  return (id) => found(byId.get(id));
}

/** A query by ids gives its rows in any order. */
export function inOrderOf<Row extends Identified>(ids: string[], rows: Row[]): Row[] {
  const byId = mapById(rows);
  return ids.flatMap((id) => byId.get(id) ?? []);
}
