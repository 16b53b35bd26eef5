import type { FieldChange } from '@hitohi/core/contract/console/audit';
import type { Language } from '@hitohi/core/enums';
import { formatMobile } from '@hitohi/core/text/contact';
import { isRealDate } from '@hitohi/core/time/dates';
import { FIELD_LABELS, LANGUAGE_LABELS, ROLE_LABELS } from '@hitohi/core/wording/fields';
import { formatDate, formatMoment, formatYen } from '@hitohi/core/wording/format';
import {
  CATEGORY_LABELS,
  JOB_STATUS_LABELS,
  PAY_STATUS_LABELS,
  STANDING_LABELS,
} from '@hitohi/core/wording/labels';
import type { Phrase } from '@hitohi/core/wording/phrase';
import { PENDING_LABEL } from '../../i18n/standings';

type Labels = Partial<Record<string, Phrase>>;
type Reader = (value: string, language: Language) => string;

const NONE: Phrase = { en: 'none', ja: 'なし' };
const YES: Phrase = { en: 'Yes', ja: 'はい' };
const NO: Phrase = { en: 'No', ja: 'いいえ' };

const oneOf =
  (labels: Labels): Reader =>
  (value, language) =>
    labels[value]?.[language] ?? value;
const yen: Reader = (value) => formatYen(Number(value));
const day: Reader = (value, language) =>
  isRealDate(value) ? formatDate(value, language, 'full') : value;
const moment: Reader = (value, language) =>
  Date.parse(value) ? formatMoment(value, language) : value;

/** The log keeps values as they are stored. A field that is not named here reads as it is. */
const READERS: Partial<Record<string, Reader>> = {
  status: oneOf({
    ...STANDING_LABELS,
    ...JOB_STATUS_LABELS,
    ...PAY_STATUS_LABELS,
    pending: PENDING_LABEL,
  }),
  category: oneOf(CATEGORY_LABELS),
  language: oneOf(LANGUAGE_LABELS),
  role: oneOf(ROLE_LABELS),
  phone: formatMobile,
  hourlyWage: yen,
  travelAllowance: yen,
  minimumWage: yen,
  workDate: day,
  birthDate: day,
  applyDeadline: moment,
  actualStart: moment,
  actualEnd: moment,
};

export const nameField: Reader = oneOf(FIELD_LABELS);

export function wordValue(field: string, value: FieldChange['to'], language: Language): string {
  if (value === null || value === '') return NONE[language];
  if (typeof value === 'boolean') return (value ? YES : NO)[language];
  return READERS[field]?.(String(value), language) ?? String(value);
}
