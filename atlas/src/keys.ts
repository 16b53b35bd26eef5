/** The two forms in which a name and a query are compared: as written, and as it sounds. */
import { fold } from '@hitohi/core/text/fold';

/** The many ways to spell Japanese in Latin letters, each brought to Hepburn with short vowels. */
const RESPELLINGS: [RegExp, string][] = [
  [/[^a-z\d\n]/g, ''],
  [/si/g, 'shi'],
  [/sy/g, 'sh'],
  [/ti/g, 'chi'],
  [/[tc]y/g, 'ch'],
  [/cch/g, 'tch'],
  [/tu/g, 'tsu'],
  [/(^|[^sc])hu/g, '$1fu'],
  [/[zd]i/g, 'ji'],
  [/[zj]y/g, 'j'],
  [/du/g, 'zu'],
  [/m(?=[bmp])/g, 'n'],
  [/oh(?=[^aeiouy\n])/g, 'o'],
  [/o[ou]+/g, 'o'],
  [/([aeiun])\1+/g, '$1'],
];

/** Tōkyō, toukyou and Tokyo have one key. Line breaks stay, so a whole column takes one call. */
export function soundKey(latin: string): string {
  return RESPELLINGS.reduce(
    (key, [spelling, hepburn]) => key.replace(spelling, hepburn),
    latin.normalize('NFD').toLowerCase(),
  );
}

/** 市ヶ谷 and 市ケ谷, 自由が丘 and 自由ヶ丘, 御茶ノ水 and お茶の水 have one key. */
export function writtenKey(name: string): string {
  return fold(name)
    .replace(/[ ・.'-]/g, '')
    .replace(/([一-龠])[ゖゕけが]/g, '$1が')
    .replace(/[之乃]/g, 'の')
    .replaceAll('御', 'お');
}
