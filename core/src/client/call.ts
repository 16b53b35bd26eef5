import * as v from 'valibot';
import { RefusalBody } from '../contract/refusal';
import { type Output, type RawInput, type Route, sendsBody } from '../contract/route';
import type { Language } from '../enums';
import { objection } from '../rules/objection';
import { CallFailure } from './failure';
import { parseTolerantly } from './tolerant';

export const CALL_TIMEOUT_MS = 10_000;

export interface HttpRequest {
  method: Route['method'];
  /** The path and query. */
  url: string;
  headers: Record<string, string>;
  body: Record<string, unknown> | undefined;
  signal: AbortSignal;
}

/** Sends JSON and resolves with whatever came back, whatever its status. */
export type Transport = (request: HttpRequest) => Promise<{ status: number; data: unknown }>;

interface CallOptions {
  /** The same key on a retry makes the server repeat its answer instead of the work. */
  idempotencyKey?: string;
  /** The key may have been sent before, so the answer may be as old as that first try. */
  isRetry?: boolean;
}

export type Call = <R extends Route>(
  route: R,
  input: RawInput<R>,
  options?: CallOptions,
) => Promise<Output<R>>;

const TIMEOUT = objection(
  'timeout',
  'The server did not answer in time.',
  'サーバーからの応答がありませんでした。',
);
const UNREACHABLE = objection(
  'unreachable',
  'Could not reach the server. Check your connection.',
  'サーバーに接続できません。通信状況を確認してください。',
);

/** Puts each field of the input where the route carries it: path, query or body. */
export function encodeCall<R extends Route>(
  route: R,
  input: RawInput<R>,
): Pick<HttpRequest, 'url' | 'body'> {
  const rest = new Map(Object.entries(input));
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = rest.get(name);
    rest.delete(name);
    return encode(value);
  });
  if (sendsBody(route)) return { url: path, body: Object.fromEntries(rest) };

  const query = [...rest]
    .map(([name, value]) => [name, encode(value ?? '')])
    .filter(([, value]) => value !== '')
    .map((pair) => pair.join('='));
  return { url: query.length > 0 ? `${path}?${query.join('&')}` : path, body: undefined };
}

/** A typed caller that parses every answer. It rejects only with a `CallFailure`. */
export function createCaller(transport: Transport, getLanguage: () => Language): Call {
  return async (route, input, { idempotencyKey } = {}) => {
    const language = getLanguage();
    const headers = {
      'Accept-Language': language,
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
    // Android reports a transport's own timeout as a network error, so the timer is kept here.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), CALL_TIMEOUT_MS);
    const answer = await transport({
      method: route.method,
      ...encodeCall(route, input),
      headers,
      signal: deadline.signal,
    }).catch(() => null);
    clearTimeout(timer);

    if (answer && answer.status < 300) {
      const parsed = parseTolerantly(route.output, answer.data);
      if (parsed.success) return parsed.output;
    } else if (answer && v.is(RefusalBody, answer.data)) {
      throw new CallFailure(answer.status, answer.data.error);
    }
    // An answer in another shape is not ours: a proxy's error page, or a Wi-Fi sign-in page.
    const { code, message } = deadline.signal.aborted ? TIMEOUT : UNREACHABLE;
    throw new CallFailure(null, { code, message: message[language] });
  };
}
