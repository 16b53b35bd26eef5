/**
 * The workbook reader would misread two kinds of cell in silence: a failed formula as blank, and the
 * number 123 in the format `000000` without its zeros. Both become the text that Excel shows.
 */
import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const STYLES = 'xl/styles.xml';
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const FAILED_FORMULA = ' t="e"';
const AS_TEXT = ' t="str"';
const WHOLE_NUMBER_CELL =
  /<c (r="\w+" s="(\d+)")(?: t="n")?>(?:<f\b[^<]*(?:<\/f>)?)?<v>(\d+)(?:\.0)?<\/v>/g;
/** `000000`, `"W-"0000` or `000\-0000\-0000`, once its quotes and escapes are gone. */
const PADDING = /^([A-Z]+-?)?00[0-]*$/i;

function attribute(tag: string, name: string): string {
  return new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** By the number of each cell style. */
function paddingsIn(styles: string): (string | undefined)[] {
  const paddings = new Map<string, string>();
  for (const tag of styles.match(/<numFmt [^<>]*>/g) ?? []) {
    const format = attribute(tag, 'formatCode').replace(/&quot;|\\|_.$/g, '');
    if (PADDING.test(format)) paddings.set(attribute(tag, 'numFmtId'), format);
  }
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map((tag) => paddings.get(attribute(tag, 'numFmtId')));
}

function pad(digits: string, padding: string): string {
  const places = padding.split('0').length - 1;
  const left = [...digits.padStart(places, '0')];
  const first = padding.indexOf('0');
  // Digits for which the format has no place all go in its first.
  return padding.replace(/0/g, (_, at) =>
    left.splice(0, at === first ? left.length - places + 1 : 1).join(''),
  );
}

function rewrite(worksheet: string, paddings: (string | undefined)[]): string {
  return worksheet
    .replaceAll(FAILED_FORMULA, AS_TEXT)
    .replace(WHOLE_NUMBER_CELL, (cell, place: string, style: string, digits: string) => {
      const padding = paddings[Number(style)];
      return padding ? `<c ${place}${AS_TEXT}><v>${pad(digits, padding)}</v>` : cell;
    });
}

export function withShownValues(workbook: Uint8Array): Uint8Array {
  const { [STYLES]: styles, ...worksheets } = unzipSync(workbook, {
    filter: ({ name }) => name === STYLES || WORKSHEET.test(name),
  });
  const paddings = styles ? paddingsIn(strFromU8(styles)) : [];
  const hasFailures = Object.values(worksheets).some(({ buffer }) =>
    Buffer.from(buffer).includes(FAILED_FORMULA),
  );
  if (!hasFailures && !paddings.some(Boolean)) return workbook;

  const others = unzipSync(workbook, { filter: ({ name }) => !WORKSHEET.test(name) });
  const rewritten = mapValues(worksheets, (xml) => strToU8(rewrite(strFromU8(xml), paddings)));
  return zipSync({ ...others, ...rewritten }, { level: 0 });
}
