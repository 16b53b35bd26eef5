/** What becomes of text that Excel saves as Shift_JIS, which lacks most of Unicode. */
import Encoding from 'encoding-japanese';
import { memoize } from 'es-toolkit';

/** Windows writes these look-alikes where the library would write `?`. */
const BEST_FITS: Partial<Record<string, string>> = {
  '—': '―',
  '¥': '\\',
  '‾': '~',
  '·': '・',
  '\u00a0': ' ',
};

/** The characters that may come back in place of one. None, if Shift_JIS has it. */
const standInsFor = memoize((character: string): string[] => {
  const saved = Encoding.convert(Encoding.stringToCode(character), 'SJIS', 'UNICODE');
  const reread = Encoding.convert(saved, { from: 'SJIS', to: 'UNICODE', type: 'string' });
  if (reread === character) return [];
  return ['?', BEST_FITS[character] ?? reread, character.normalize('NFD').charAt(0)];
});

export function isFragile(text: string): boolean {
  return Array.from(text).some((character) => standInsFor(character).length > 0);
}

/** Excel writes 𠮷 as two question marks, and other programs write one. */
const WAYS_TO_COUNT = [(text: string) => text.split(''), (text: string) => Array.from(text)];

/** True if saving `original` as Shift_JIS can give `saved`. */
export function isSavedFormOf(original: string, saved: string): boolean {
  if (saved.length > original.length) return false;
  return WAYS_TO_COUNT.some((split) => {
    const [before, after] = [split(original), split(saved)];
    const survives = (character: string, at: number): boolean =>
      character === after[at] || standInsFor(character).includes(after[at] ?? '');
    return before.length === after.length && before.every(survives);
  });
}

/** The characters of `original` that question marks seem to have replaced, edited or not. */
export function lostFrom(original: string, saved: string): string {
  if (saved.split('?').length <= original.split('?').length) return '';
  return Array.from(original)
    .filter((character) => isFragile(character) && !saved.includes(character))
    .join('');
}
