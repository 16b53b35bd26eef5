import { CallFailure } from '@hitohi/core/client/failure';
import { t } from 'i18next';

/** What to tell the worker about an error. Only a `CallFailure` has a message meant for them. */
export function explain(error: unknown): string {
  return error instanceof CallFailure ? error.message : t('unexpected');
}
