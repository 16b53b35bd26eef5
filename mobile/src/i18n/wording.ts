import type { Phrase } from '@hitohi/core/wording/phrase';

/**
 * One namespace: each key with its English and Japanese, so that neither can be left out.
 * A count takes both `_one` and `_other` keys, since Hermes may lack Japanese plural rules.
 */
export function wording<const Phrases extends Record<string, Phrase>>(phrases: Phrases): Phrases {
  return phrases;
}
