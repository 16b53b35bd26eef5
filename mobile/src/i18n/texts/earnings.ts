import { wording } from '../wording';

export const earnings = wording({
  title: { en: 'Hours and earnings', ja: '勤務時間と給与' },
  empty: { en: 'No reported shifts this month.', ja: 'この月に報告した勤務はありません。' },
  estimatedPay: { en: 'Estimated pay', ja: '給与見込み' },
  onceApproved: { en: '+{{amount}} once approved', ja: '承認後に +{{amount}}' },
  shifts_one: { en: 'In {{count}} shift', ja: '勤務 {{count}}回' },
  shifts_other: { en: 'In {{count}} shifts', ja: '勤務 {{count}}回' },
  byDay: { en: 'Pay by day', ja: '日ごとの給与' },
  highest: { en: 'Highest {{amount}}', ja: '最高 {{amount}}' },
  allowance: { en: 'Travel allowance', ja: '交通費' },
  advancesPaid: { en: 'Advances paid', ja: '週払いで受取済み' },
  advances: { en: 'Advances', ja: '週払い' },
  beforeDeductions: {
    en: 'Estimates leave out premiums, tax and insurance. Your payslip has the final amount.',
    ja: '見込み額に割増賃金・税金・保険料は反映されていません。確定額は給与明細をご確認ください。',
  },
  shiftList: { en: 'Shifts', ja: '勤務の内訳' },
  reported: { en: 'Reported', ja: '報告' },
  approved: { en: 'Approved', ja: '承認済み' },
  amended: { en: 'Amended', ja: '修正あり' },
  waiting: { en: 'Awaiting approval', ja: '承認待ち' },
  underReview: {
    en: 'The hire was cancelled, so this counts once the agency approves it.',
    ja: '採用が取り消されたため、派遣会社の承認後に反映されます。',
  },
  amendedBecause: { en: 'The agency’s reason: {{reason}}', ja: '修正の理由：{{reason}}' },
  times: { en: '{{hours}} · {{minutes}} min break', ja: '{{hours}}・休憩{{minutes}}分' },
});
