import { wording } from '../wording';

export const signIn = wording({
  tagline: {
    en: 'One-day jobs near you, from your agency.',
    ja: '近くの単発のお仕事を、地図から。',
  },
  expired: {
    en: 'Your sign-in has ended. Sign in again, and any unsent reports will be sent.',
    ja: 'ログインの有効期限が切れました。もう一度ログインすると、未送信の報告も送信されます。',
  },
  offline: {
    en: 'Offline. Signing in needs a connection.',
    ja: 'オフラインです。ログインにはインターネット接続が必要です。',
  },
  identifier: { en: 'E-mail address or phone number', ja: 'メールアドレスまたは携帯電話番号' },
  identifierHint: {
    en: 'Use the one you gave when you registered. We will send a 6-digit code.',
    ja: 'スタッフ登録時の連絡先を入力してください。6桁の確認コードをお送りします。',
  },
  sendCode: { en: 'Send code', ja: 'コードを送信' },
  sentBy_email: {
    en: 'We sent a code by e-mail to {{to}}.',
    ja: '{{to}} にメールで確認コードを送信しました。',
  },
  sentBy_sms: {
    en: 'We sent a code by text message to {{to}}.',
    ja: '{{to}} にSMSで確認コードを送信しました。',
  },
  sentBy_registered_email: {
    en: 'If {{to}} is registered, we sent a code to the e-mail address on that registration.',
    ja: '{{to}} でご登録がある場合は、ご登録のメールアドレスに確認コードを送信しました。',
  },
  sentBy_unknown: {
    en: 'A code for {{to}} was sent a moment ago.',
    ja: '{{to}} の確認コードは送信済みです。',
  },
  code: { en: '6-digit code', ja: '確認コード（6桁）' },
  codeHint: {
    en: 'It works once, for {{minutes}} minutes.',
    ja: 'コードの有効期限は{{minutes}}分です。',
  },
  signIn: { en: 'Sign in', ja: 'ログイン' },
  resend: { en: 'Resend code', ja: 'コードを再送信' },
  resendIn: { en: 'Resend in {{seconds}} s', ja: '再送信まで{{seconds}}秒' },
  resent: { en: 'New code sent', ja: '新しいコードを送信しました' },
  change: { en: 'Change', ja: '変更' },
  useAnother: { en: 'Try another address or number', ja: '別の連絡先でログイン' },
  howToRegister: {
    en: 'Not registered yet? How to register',
    ja: 'スタッフ登録がまだの方はこちら',
  },
  registrationRequired: { en: 'Registration required', ja: 'ご登録が必要です' },
  noRegistration: {
    en: 'We found no registration for {{to}}. Reserve a spot registration on the agency’s website, then sign in here.',
    ja: '{{to}} でのご登録が見つかりませんでした。まずは派遣会社のサイトからスタッフ登録をご予約ください。',
  },
  reserve: { en: 'Reserve a registration', ja: '登録を予約する' },
});
