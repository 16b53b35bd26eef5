import { objection, type Objection } from '@hitohi/core/rules/objection';
import { millisecondsInSecond } from 'date-fns/constants';
import { Refusal } from '../refusal';

export const SIGNED_OUT = objection('signed_out', 'Sign in to continue.', 'ログインしてください。');
export const WRONG_CODE = objection(
  'wrong_code',
  'That code is not right. Check it and try again.',
  'コードが正しくありません。確認してもう一度入力してください。',
  'code',
);
export const SPENT_CODE = objection(
  'spent_code',
  'This code can no longer be used. Ask for a new one.',
  'このコードは使用できなくなりました。新しいコードを受け取ってください。',
  'code',
);
export const RESEND_TOO_SOON = objection(
  'resend_too_soon',
  'A code was sent a moment ago. Wait a minute before asking for another.',
  'コードは送信済みです。再送信は1分ほど待ってからお試しください。',
);
export const PAUSED = objection(
  'sign_in_paused',
  'Too many tries today. Try again tomorrow, or ask the agency to let you in.',
  '本日の試行回数の上限に達しました。明日もう一度お試しいただくか、派遣会社にご連絡ください。',
);
export const BUSY_NETWORK = objection(
  'too_many_requests',
  'Too many sign-in requests from this network. Try again later, or use another network.',
  'このネットワークからのログインが集中しています。時間をおくか、別の回線でお試しください。',
);

export function tooManyRequests(waitMs: number, reason: Objection): Refusal {
  const retryAfter = Math.max(1, Math.ceil(waitMs / millisecondsInSecond));
  return new Refusal(429, reason, { retryAfter });
}
