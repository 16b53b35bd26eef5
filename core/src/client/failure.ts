import type { FieldErrors } from '../contract/check';
import type { RefusalBody } from '../contract/refusal';

/** A call that did not succeed. `message` can be shown to the user as it is. */
export class CallFailure extends Error {
  /** The server's code, or `timeout` or `unreachable` when it gave no answer. */
  readonly code: string;
  /** Null when no answer came from our server, so the call may or may not have taken effect. */
  readonly status: number | null;
  readonly fields: FieldErrors;
  readonly retryAfter: number | undefined;

  constructor(status: number | null, error: RefusalBody['error']) {
    super(error.message);
    this.name = 'CallFailure';
    this.code = error.code;
    this.status = status;
    this.fields = error.fields ?? {};
    this.retryAfter = error.retryAfter;
  }

  /** True when sending the same call again may succeed. */
  get retryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }

  /** The server is up but broke on this call, and may do so each time. */
  get isServerFault(): boolean {
    return this.status === 500;
  }
}
