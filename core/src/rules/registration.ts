import type { Registration, WorkerName } from '../contract/console/workers';
import { japanDate } from '../time/japan';
import { objection, type Objection } from './objection';

/** No two workers share one of these. */
export const UNIQUE_FIELDS = ['registrationNumber', 'email', 'phone'] as const;
export type UniqueField = (typeof UNIQUE_FIELDS)[number];

type Contact = Pick<Registration, 'email' | 'phone'>;

const NO_CONTACT = objection(
  'no_contact',
  'Enter an e-mail address, a mobile number, or both.',
  'メールアドレスか携帯電話番号のどちらかを入力してください。',
  'email',
);
const NOT_YET_BORN = objection(
  'birth_date_ahead',
  'Enter a date in the past.',
  '過去の日付を入力してください。',
  'birthDate',
);

const hasContact = ({ email, phone }: Contact): boolean => email !== null || phone !== null;

/** `before` is null for a new worker. A row that another tool made without a contact may stay so. */
export function objectToRegistration(
  after: Registration,
  before: Contact | null,
  now: Date,
): Objection | null {
  if (!hasContact(after) && (before === null || hasContact(before))) return NO_CONTACT;
  return after.birthDate !== null && after.birthDate >= japanDate(now) ? NOT_YET_BORN : null;
}

export function takenBy(
  { displayName, registrationNumber }: Omit<WorkerName, 'id'>,
  field: UniqueField,
): Objection {
  return objection(
    'already_registered',
    `This belongs to ${displayName} (${registrationNumber}).`,
    `${displayName}さん（${registrationNumber}）がすでに使用しています。`,
    field,
  );
}
