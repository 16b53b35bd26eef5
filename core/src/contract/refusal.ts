import * as v from 'valibot';

/** The body of every answer that is not a success. `message` is in the caller's language. */
export const RefusalBody = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
    /** What is left to request, when a pay request is refused. */
    limit: v.optional(v.number()),
    /** The seconds to wait after a 429, as in its `Retry-After` header. */
    retryAfter: v.optional(v.number()),
  }),
});
export type RefusalBody = v.InferOutput<typeof RefusalBody>;
