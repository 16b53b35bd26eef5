import { wording } from '../../i18n/wording';

export const useWords = wording('pay', {
  title: { en: 'Pay', ja: '週払い' },
  subtitle: {
    en: 'Approve weekly pay requests, then mark them as paid after the bank run',
    ja: '週払い申請の承認・振込の記録',
  },
  requested: { en: 'To approve', ja: '承認待ち' },
  approved: { en: 'To pay', ja: '振込待ち' },
  paid: { en: 'Paid', ja: '振込済み' },
  refused: { en: 'Refused', ja: '却下' },
  requestedEmpty: {
    en: 'Nothing to approve. New requests appear here as they arrive.',
    ja: '承認待ちの申請はありません。新しい申請は自動で表示されます。',
  },
  approvedEmpty: {
    en: 'Nothing to pay. Requests move here once you approve them.',
    ja: '振込待ちの申請はありません。承認するとここに表示されます。',
  },
  paidEmpty: {
    en: 'Requests move here once you mark them as paid.',
    ja: '振込済みにした申請がここに表示されます。',
  },
  refusedEmpty: { en: 'No request has been refused.', ja: '却下した申請はありません。' },
  workerEmpty: {
    en: 'This worker has not requested weekly pay.',
    ja: '週払いの申請はまだありません。',
  },

  requestedAt: { en: 'Requested', ja: '申請日時' },
  week: { en: 'Week', ja: '対象週' },
  earned: { en: 'Earned that week', ja: '週の給与見込み' },
  overLimit: { en: '{{amount}} over the limit', ja: '上限を{{amount}}超過' },
  unapproved_one: { en: '{{count}} report to review', ja: '未承認の報告 {{count}}件' },
  unapproved_other: { en: '{{count}} reports to review', ja: '未承認の報告 {{count}}件' },
  exportedAt: { en: 'Exported', ja: '書き出し日時' },
  notExported: { en: 'Not yet', ja: '未書き出し' },
  amount: { en: 'Amount', ja: '申請額' },
  paidAt: { en: 'Marked as paid', ja: '振込の記録日時' },
  total: { en: '{{amount}} in all', ja: '合計 {{amount}}' },

  approve: { en: 'Approve', ja: '承認' },
  approveDone_one: { en: '{{count}} request approved.', ja: '{{count}}件を承認しました。' },
  approveDone_other: { en: '{{count}} requests approved.', ja: '{{count}}件を承認しました。' },
  markPaid: { en: 'Mark as paid', ja: '振込済みにする' },
  markPaidTitle: { en: 'Mark {{amount}} as paid?', ja: '{{amount}}を振込済みにしますか？' },
  markPaidBody: {
    en: 'Do this once the transfer has been made. Each worker is told, and it cannot be undone.',
    ja: '振込を終えてから実行してください。スタッフに通知され、元に戻すことはできません。',
  },
  leftOut: {
    en: 'Not in any exported file, so perhaps not transferred: {{names}}',
    ja: '書き出したファイルに含まれていないため、未振込の可能性があります：{{names}}',
  },
  markPaidDone: { en: '{{amount}} marked as paid.', ja: '{{amount}}を振込済みにしました。' },
  refuse: { en: 'Refuse', ja: '却下' },
  refuseTitle_one: { en: 'Refuse this request?', ja: 'この申請を却下しますか？' },
  refuseTitle_other: { en: 'Refuse {{count}} requests?', ja: '{{count}}件の申請を却下しますか？' },
  refuseBody: {
    en: 'The amount goes back to the worker’s limit for that week.',
    ja: '却下した金額は、その週の申請可能額に戻ります。',
  },
  refuseDone_one: { en: '{{count}} request refused.', ja: '{{count}}件を却下しました。' },
  refuseDone_other: { en: '{{count}} requests refused.', ja: '{{count}}件を却下しました。' },
});
