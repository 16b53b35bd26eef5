import type { Phrase } from '../wording/phrase';

/**
 * Why a rule says no. A rule takes the facts and `now`, and gives an objection or null. The phone
 * calls it to enable a button, and the server calls the same function under a lock.
 */
export interface Objection {
  code: string;
  message: Phrase;
  /** The form field that the objection belongs beside. */
  field?: string;
}

export function objection(code: string, en: string, ja: string, field?: string): Objection {
  return { code, message: { en, ja }, field };
}
