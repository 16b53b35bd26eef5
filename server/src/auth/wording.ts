import { CODE_LIFETIME_MINUTES } from '@hitohi/core/contract/worker/auth';
import type { Language } from '@hitohi/core/enums';
import type { Mail } from '../delivery/messages';

/** Within 70 characters, which is one text in any script. */
export function codeText(code: string, language: Language): string {
  return {
    en: `${code} is your Hitohi sign-in code. It is good for ${CODE_LIFETIME_MINUTES} minutes.`,
    ja: `Hitohiの確認コードは ${code} です。${CODE_LIFETIME_MINUTES}分以内に入力してください。`,
  }[language];
}

export function codeMail(code: string, agencyName: string, language: Language): Omit<Mail, 'to'> {
  const caution = {
    en: 'Never tell anyone this code. If you did not ask for it, you can ignore this message.',
    ja: 'このコードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。',
  }[language];
  return {
    // Mail servers log subjects, so the code stays out of it.
    subject: { en: 'Your Hitohi sign-in code', ja: '【Hitohi】確認コードのお知らせ' }[language],
    text: [codeText(code, language), caution, agencyName].join('\n\n'),
  };
}
