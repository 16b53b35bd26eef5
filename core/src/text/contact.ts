/** Reads e-mail addresses and phone numbers as people type them, into the form that is stored. */
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { withoutSpaces } from './typed';

// Japanese carriers once issued local parts with doubled and trailing dots, so those are allowed.
const EMAIL = /^[\w.%+'/=?-]{1,64}@(?:[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?\.)+[a-z]{2,}$/;

export function readEmail(typed: string): string | null {
  const address = withoutSpaces(typed).toLowerCase().replaceAll('。', '.');
  return address.length <= 254 && EMAIL.test(address) ? address : null;
}

/** Wider than the library's list of issued blocks, which a released app outlives. 0800 is toll-free. */
const JAPANESE_MOBILE = /^\+81(?!800)[6-9]0\d{8}$/;

/** A mobile number in E.164. A number without a country code is taken as Japanese. */
export function readMobile(typed: string): string | null {
  const number = parsePhoneNumberFromString(withoutSpaces(typed), {
    defaultCountry: 'JP',
    extract: false,
  });
  return number && (JAPANESE_MOBILE.test(number.number) || number.isValid()) ? number.number : null;
}

export function readIdentifier(typed: string): string | null {
  return readEmail(typed) ?? readMobile(typed);
}

export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}

/** `+819000000101` as `090-0000-0101`. Numbers of other countries stay as they are. */
export function formatMobile(number: string): string {
  return number.replace(/^\+81(\d0)(\d{4})(\d{4})$/, '0$1-$2-$3');
}
