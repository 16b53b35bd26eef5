import { fold, foldedWords } from '@hitohi/core/text/fold';
import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { escapeRegExp, groupBy, range } from 'es-toolkit';

function charactersFrom(first: string, last: string): string[] {
  return range(first.charCodeAt(0), last.charCodeAt(0) + 1).map((code) =>
    String.fromCharCode(code),
  );
}

/** Every way to write each folded character: `が` is also `ガ` and `ｶﾞ`. */
const SPELLINGS = groupBy(
  [
    ...charactersFrom('!', 'ɏ'),
    ...charactersFrom('Ḁ', 'ỹ'),
    ...charactersFrom('ぁ', 'ヾ'),
    ...charactersFrom('！', 'ﾝ'),
    ...charactersFrom('ｦ', 'ﾝ').flatMap((kana) => [`${kana}ﾞ`, `${kana}ﾟ`]),
  ],
  fold,
);

/** Half-width `ﾊﾞ` begins with `ﾊ`, but is another letter. */
const NO_MARK_FOLLOWS = '(?![ﾞﾟ])';

/** A name is found whether or not a space parts its family and given names. */
function patternOf(word: string): string {
  return Array.from(word, (character) => SPELLINGS[character] ?? [character])
    .map((spellings) => `(?:${spellings.map(escapeRegExp).join('|')})${NO_MARK_FOLLOWS}`)
    .join('[ \u3000]?');
}

/**
 * Holds where each word of the keyword is in one of the columns, as `fold` compares text. Other
 * tools write these tables, so no folded copy could be trusted: the keyword is unfolded instead.
 */
export function holdsKeyword(keyword: string, ...columns: SQLWrapper[]): SQL | undefined {
  const text = sql`concat_ws(${'\n'}, ${sql.join(columns, sql`, `)})`;
  return and(...foldedWords(keyword).map((word) => sql`${text} regexp ${patternOf(word)}`));
}
