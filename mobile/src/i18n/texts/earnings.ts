import { wording } from '../wording';

export const earnings = wording({
  title: { en: 'Hours and earnings', ja: '勤務時間と給与' },
  empty: { en: 'No reported shifts this month.', ja: 'この月に報告した勤務はありません。' },
  estimatedPay: { en: 'Estimated pay', ja: '給与の目安' },
  onceApproved: { en: '+{{amount}} once approved', ja: '承認後に +{{amount}}' },
  shifts_one: { en: 'In {{count}} shift', ja: '勤務 {{count}}回' },
  shifts_other: { en: 'In {{count}} shifts', ja: '勤務 {{count}}回' },
  byDay: { en: 'Pay by day', ja: '日ごとの給与' },
  highest: { en: 'Highest {{amount}}', ja: '最高 {{amount}}' },
  allowance: { en: 'Travel allowance', ja: '交通費' },
  advancesPaid: { en: 'Advances paid', ja: '週払いで受取済み' },
  advances: { en: 'Weekly pay requests', ja: '週払いの申請' },
  beforeDeductions: {
    en: 'Estimates leave out premiums, tax and insurance. Your payslip has the final amount.',
    ja: '目安の金額には、割増賃金・税金・保険料を反映していません。確定額は給与明細をご確認ください。',
  },
  shiftList: { en: 'Shifts', ja: '勤務の内訳' },
  reported: { en: 'Reported', ja: '報告した時間' },
  approvedTimes: { en: 'Approved', ja: '承認された時間' },
  approvedAsReported: { en: 'Approved as reported', ja: '報告どおり承認' },
  approved: { en: 'Approved', ja: '承認済み' },
  amended: { en: 'Amended', ja: '修正あり' },
  unsent: { en: 'On this phone only', ja: '送信待ち' },
  waiting: { en: 'Awaiting approval', ja: '承認待ち' },
  underReview: {
    en: 'The hire was cancelled, so this counts once the agency approves it.',
    ja: '採用が取り消されたため、派遣会社の承認後に反映されます。',
  },
  amendedBecause: { en: 'The agency’s reason: {{reason}}', ja: '修正の理由：{{reason}}' },
});
