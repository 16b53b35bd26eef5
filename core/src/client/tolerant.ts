import * as v from 'valibot';

/**
 * Parses what a newer server may have written. An item that this version cannot read is left out
 * of its list, the innermost one, so that it takes no other with it.
 */
export function parseTolerantly<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.SafeParseResult<Schema> {
  const whole = v.safeParse(schema, data);
  const unreadable = (whole.issues ?? []).flatMap(
    ({ path }) => path?.filter(({ type }) => type === 'array').at(-1) ?? [],
  );
  if (unreadable.length === 0) return whole;

  const readable = JSON.stringify(data, (_, part: unknown) =>
    Array.isArray(part)
      ? part.filter(
          (_, index) => !unreadable.some(({ input, key }) => input === part && key === index),
        )
      : part,
  );
  return v.safeParse(schema, JSON.parse(readable));
}
