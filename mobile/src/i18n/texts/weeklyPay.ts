import { wording } from '../wording';

export const weeklyPay = wording({
  title: { en: 'Weekly pay', ja: '週払い' },
  canRequest: { en: 'You can request · {{week}}', ja: '申請できる金額（{{week}}）' },
  share: { en: '{{percent}}% of {{earned}}', ja: '{{earned}}の{{percent}}%' },
  alreadyRequested: { en: 'Already requested', ja: '申請済み' },
  requestBy: {
    en: 'Request by {{date}}. The rest comes with your usual pay.',
    ja: '申請は{{date}}まで。残りは通常の給与でお支払いします。',
  },
  amount: { en: 'Amount', ja: '申請額' },
  maximum: { en: 'Maximum', ja: '上限額' },
  request: { en: 'Request pay', ja: '週払いを申請する' },
  requested: { en: '{{amount}} requested', ja: '{{amount}}を申請しました' },
  tooLittle: {
    en: 'Requests start at {{least}}. Report a shift this week to raise your limit.',
    ja: '申請は{{least}}からです。今週の勤務を報告すると、申請できる金額が増えます。',
  },
  needsConnection: {
    en: 'Requesting pay needs a connection.',
    ja: '週払いの申請にはインターネット接続が必要です。',
  },
  completed: { en: 'Completed this week', ja: '今週報告した勤務' },
  noShifts: {
    en: 'Shifts that you report this week will show here.',
    ja: '今週報告した勤務がここに表示されます。',
  },
  history: { en: 'History', ja: '申請履歴' },
});
