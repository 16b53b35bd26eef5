const KATAKANA_TO_HIRAGANA = 0x60;

/**
 * The form in which text is compared: case, width and hiragana/katakana make no difference.
 * Voicing marks do, so バス is not パス.
 */
export function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶヽヾ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    );
}

/** The folded words of a keyword. A match needs all of them. */
export function foldedWords(keyword: string): string[] {
  return fold(keyword).split(/\s+/).filter(Boolean);
}

/** Length in code points, as MySQL counts it, so that 𠮷 is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
