import type { Phrase } from '@hitohi/core/wording/phrase';

/** Each in its own language, so that it can be found by someone who cannot read the other. */
export const LANGUAGE_NAMES: Phrase = { en: 'English', ja: '日本語' };
