import type * as v from 'valibot';

export type Access = 'public' | 'worker' | 'coordinator' | 'administrator';

/** One call, as both the server and its clients compile against it. */
export interface Route<Allowed extends Access = Access> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  access: Allowed;
  /** One object: its `:named` fields travel in the path, and the rest in the query or body. */
  input: v.GenericSchema<Record<string, unknown>, unknown>;
  output: v.GenericSchema;
}

/** What a caller hands over, as it was typed. */
export type RawInput<R extends Route> = v.InferInput<R['input']>;

/** What a service receives: checked and normalised. */
export type Input<R extends Route> = v.InferOutput<R['input']>;

export type Output<R extends Route> = v.InferOutput<R['output']>;

export function sendsBody({ method }: Route): boolean {
  return method === 'POST' || method === 'PATCH';
}
