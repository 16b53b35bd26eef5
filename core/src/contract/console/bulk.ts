import * as v from 'valibot';
import { say } from '../check';
import * as field from '../fields';

export const MAX_BULK_ROWS = 200;

/** The rows to act on, in order. */
export const bulkFields = {
  ids: v.pipe(
    v.array(field.id),
    v.nonEmpty(say({ en: 'Select at least one row.', ja: '1件以上選択してください。' })),
    v.maxLength(
      MAX_BULK_ROWS,
      say({
        en: `Select at most ${MAX_BULK_ROWS} rows.`,
        ja: `一度に選択できるのは${MAX_BULK_ROWS}件までです。`,
      }),
    ),
    v.transform((ids) => [...new Set(ids)]),
  ),
};

export const RowOutcome = v.object({
  id: v.string(),
  /** Null when the action was carried out. */
  refusal: v.nullable(v.object({ code: v.string(), message: v.string() })),
});
export type RowOutcome = v.InferOutput<typeof RowOutcome>;

/** What happened to each row. One that is refused does not stop the others. */
export const BulkResult = v.object({ outcomes: v.array(RowOutcome) });
export type BulkResult = v.InferOutput<typeof BulkResult>;
