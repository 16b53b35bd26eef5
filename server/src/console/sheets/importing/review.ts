/** Judges every row of a table, and writes nothing. */
import { type Checked, type FieldErrors, REQUIRED } from '@hitohi/core/contract/check';
import { SHEET_FIELDS } from '@hitohi/core/contract/console/sheetFields';
import type { SheetKind } from '@hitohi/core/contract/console/sheets';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { zip } from 'es-toolkit';
import { byField, type SaveRequest } from '../../planning';
import type { ConsoleUnit } from '../../unit';
import type { Importer, PlannedRecord } from './importer';
import { requestFor } from './request';
import type { SheetRow } from './table';

export interface Review<Plan> {
  sound: { row: SheetRow; plan: Plan }[];
  faulty: { row: SheetRow; errors: FieldErrors }[];
}

const OVERFLOWS = objection(
  'row_overflows',
  'This row has more cells than there are headings. A value that holds the separator, such as 1,500, needs quotation marks around it.',
  '見出しよりセルの数が多い行です。1,500 のように区切り文字を含む値は、引用符（"）で囲んでください。',
);

function repeats(row: number): Objection {
  return objection(
    'repeated_row',
    `This is already in row ${row}. Keep only one of them.`,
    `${row}行目と重複しています。どちらか1行にしてください。`,
  );
}

export async function reviewRows<Input, Plan extends PlannedRecord>(
  unit: ConsoleUnit,
  importer: Importer<Input, Plan>,
  { kind, rows }: { kind: SheetKind; rows: SheetRow[] },
  onChecked: (count: number) => void,
): Promise<Review<Plan>> {
  const { language } = unit;
  const { all, key, needed } = SHEET_FIELDS[kind];
  const matchOf = await importer.readMatches(
    unit,
    rows.map(({ cells }) => cells),
  );
  const firstRows = new Map<string, number>();
  const refuse = (reason: Objection): Checked<never> => ({
    ok: false,
    fields: byField([reason], language),
  });

  function checkRow({ number, cells, overflows }: SheetRow): Checked<SaveRequest<Input>> {
    if (overflows) return refuse(OVERFLOWS);
    if (needed.includes(key) && !cells[key])
      return { ok: false, fields: { [key]: REQUIRED[language] } };
    const match = matchOf(cells);
    if ('message' in match) return refuse(match);
    const first = firstRows.get(match.identity);
    if (first) return refuse({ ...repeats(first), field: cells[key] && key });
    firstRows.set(match.identity, number);
    return requestFor(match, all, importer.schemas, language);
  }

  const review: Review<Plan> = { sound: [], faulty: [] };
  const asking: { row: SheetRow; request: SaveRequest<Input> }[] = [];
  rows.forEach((row, index) => {
    const checked = checkRow(row);
    if (checked.ok) asking.push({ row, request: checked.value });
    else review.faulty.push({ row, errors: checked.fields });
    onChecked(index + 1);
  });

  const plans = await importer.plan(
    unit,
    asking.map(({ request }) => request),
  );
  for (const [{ row }, plan] of zip(asking, plans)) {
    if (plan.outcome === 'unchanged' || plan.objections.length === 0)
      review.sound.push({ row, plan });
    else review.faulty.push({ row, errors: byField(plan.objections, language) });
  }
  review.faulty.sort((first, second) => first.row.number - second.row.number);
  return review;
}
