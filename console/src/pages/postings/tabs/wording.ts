import { wording } from '../../../i18n/wording';

export const useWords = wording('postingTabs', {
  applicants: { en: 'Applicants', ja: '応募者' },
  noApplicants: {
    en: 'Nobody is hired or waiting.',
    ja: '採用済み・選考待ちのスタッフはいません。',
  },
  noHires: { en: 'Nobody is on this list now.', ja: '該当するスタッフはいません。' },
  slotsLeft_one: { en: '{{count}} slot left', ja: '残り{{count}}枠' },
  slotsLeft_other: { en: '{{count}} slots left', ja: '残り{{count}}枠' },
  closesAt: { en: 'Applications close {{moment}}', ja: '応募締切 {{moment}}' },
  closed: { en: 'Applications are closed', ja: '募集は終了しています' },
  close: { en: 'Close now', ja: '募集を終了' },
  closeDone: {
    en: 'Closed. You can still hire those who applied.',
    ja: '募集を終了しました。応募済みのスタッフは引き続き採用できます。',
  },
  reopen: { en: 'Reopen', ja: '募集を再開' },
  reopenDone: { en: 'The posting is reopened.', ja: '募集を再開しました。' },
  stillWaiting_one: {
    en: '{{count}} applicant is still keeping this time free.',
    ja: '{{count}}名がこの時間を空けて結果を待っています。',
  },
  stillWaiting_other: {
    en: '{{count}} applicants are still keeping this time free.',
    ja: '{{count}}名がこの時間を空けて結果を待っています。',
  },
  ended: { en: 'Rejected, withdrawn and cancelled', ja: '不採用・取り下げ・採用取消' },

  assign: { en: 'Assign worker', ja: 'スタッフを手配' },
  assignBody: {
    en: 'Hire someone who phoned in. They are told, as for any hire.',
    ja: '電話などで希望を受けたスタッフを採用します。通常の採用と同じく本人に通知されます。',
  },
  assignSearch: { en: 'Name, number or phone', ja: '氏名・登録番号・電話番号' },
  noWorker: { en: 'No worker matches.', ja: '該当するスタッフはいません。' },
  assignTitle: { en: 'Assign {{name}}?', ja: '{{name}}さんを手配しますか？' },
  noEmail: {
    en: 'They have no e-mail address, so only the app tells them. Give them the details by phone too.',
    ja: 'メールアドレスが未登録のため、通知はアプリにのみ届きます。電話でも詳細を伝えてください。',
  },
  assignConfirm: { en: 'Assign', ja: '手配する' },
  assigned: { en: '{{name}} is hired.', ja: '{{name}}さんを採用しました。' },

  detailsRead: { en: 'Details read', ja: '案内既読' },
  detailsUnread: { en: 'Details unread', ja: '案内未読' },
  noDetails: {
    en: 'Tell hired workers how to get in and whom to ask for.',
    ja: '入館方法や当日の担当者を、採用したスタッフに案内できます。',
  },
  writeDetails: { en: 'Write details', ja: 'ご案内を作成' },
  changeDetails: { en: 'Change and resend', ja: '編集して再送' },
  readCount: { en: 'Read by {{read}} of {{total}}', ja: '{{total}}名中{{read}}名が既読' },
  sentOnHire: {
    en: 'Each worker gets these as you hire them.',
    ja: '採用したスタッフに自動で送られます。',
  },
  read: { en: 'Read {{moment}}', ja: '既読 {{moment}}' },
  unread: { en: 'Unread', ja: '未読' },

  notAcknowledged: { en: 'Not yet acknowledged', ja: '未確認の変更' },
  allAcknowledged: {
    en: 'Everyone hired has seen these terms.',
    ja: '採用した全員が、現在の条件を確認済みです。',
  },
  changeCount: { en: 'Change the count', ja: '人数を変更' },
  keptWages: {
    en: '{{count}} hired at a higher wage',
    ja: '採用時の時給が適用されるスタッフ{{count}}名',
  },
  keepsWage: {
    en: '{{name}} keeps {{wage}}, as agreed.',
    ja: '{{name}}さんには採用時の{{wage}}が適用されます。',
  },
});
