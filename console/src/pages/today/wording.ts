import { wording } from '../../i18n/wording';

export const useWords = wording('today', {
  title: { en: 'Today', ja: '本日の稼働' },
  otherDay: { en: 'Workers on {{date}}', ja: '{{date}}の稼働' },
  subtitle: {
    en: 'updates live · those needing attention first',
    ja: '自動更新 · 対応が必要なスタッフから表示',
  },
  nobody: {
    en: 'Nobody is hired for this day. Choose another date, or hire from Applications.',
    ja: 'この日に勤務するスタッフはいません。別の日付を選ぶか、応募者を採用してください。',
  },
  firstSteps: {
    en: 'To begin, register or import your workers, and publish a posting for them.',
    ja: 'はじめに、スタッフを登録（または取り込み）して、案件を公開してください。',
  },
  openWorkers: { en: 'Open Workers', ja: 'スタッフを開く' },
  openPostings: { en: 'Open Postings', ja: '案件を開く' },
  noMatch: {
    en: 'Nobody matches. Change the search or show everyone.',
    ja: '該当するスタッフはいません。検索条件を変更してください。',
  },

  hiredToday: { en: 'Hired today', ja: '本日の勤務予定' },
  hired: { en: 'Hired', ja: '勤務予定' },
  unfilled: { en: 'Slots unfilled', ja: '欠員' },

  everyone: { en: 'Everyone', ja: '全員' },
  attention: { en: 'Needing attention', ja: '要対応' },
  no_report: { en: 'No report received', ja: '到着報告なし' },
  no_show: { en: 'No-show', ja: '無断欠勤' },
  running_late: { en: 'Running late', ja: '遅刻連絡あり' },
  report_pending: { en: 'Report pending', ja: '報告未提出' },
  unconfirmed: { en: 'Not confirmed yet', ja: '出勤未確認' },
  confirmed: { en: 'Confirmed', ja: '出勤確認済み' },
  on_break: { en: 'On break', ja: '休憩中' },
  arrived: { en: 'Arrived', ja: '到着済み' },
  finished: { en: 'Finished', ja: '勤務終了' },
  overdueBy: { en: 'No report received · {{detail}}', ja: '到着報告なし · {{detail}}経過' },
  lateBy: { en: 'Running {{detail}} late', ja: '{{detail}}遅れの連絡' },
  arrivedAt: { en: 'Arrived {{detail}}', ja: '{{detail}} 到着' },
  onBreakSince: { en: 'On break since {{detail}}', ja: '{{detail}}から休憩中' },
  unacknowledged: { en: 'Change not acknowledged', ja: '条件変更が未確認' },

  hours: { en: 'Hours', ja: '勤務時間' },
  state: { en: 'State', ja: '状況' },
  phone: { en: 'Phone', ja: '電話番号' },
  fromDayBefore: { en: 'from {{date}}', ja: '{{date}}から' },
  meetAt: { en: 'meet {{time}}', ja: '{{time}}集合' },

  moreFor: { en: 'More for {{name}}', ja: '{{name}}さんのその他の操作' },
  review: { en: 'Review report', ja: '報告を確認' },
  seeTimes: { en: 'Taps and report', ja: '打刻と勤務報告' },
  callSite: { en: 'Call site {{phone}}', ja: '現場に電話 {{phone}}' },
  replaceCount: { en: 'Replace from standby ({{count}})', ja: 'キャンセル待ちと交代（{{count}}）' },
  findReplacement: { en: 'Find a replacement', ja: '代わりを手配' },
  replaceTitle: { en: 'Replace {{name}}', ja: '{{name}}さんの代わりを手配' },
  replaceBody: {
    en: 'This cancels the hire of {{name}} and hires the applicant that you choose. Both are told. Call first, to be sure that they can come.',
    ja: '{{name}}さんの採用を取り消し、選んだ応募者を採用します。双方に通知が届きます。勤務できるかどうか、先に電話で確認してください。',
  },
  standby: { en: 'On standby', ja: 'キャンセル待ち' },
  noStandby: {
    en: 'Nobody is on standby any more. You can assign a worker from the posting.',
    ja: 'キャンセル待ちの応募者はいません。案件の画面からスタッフを手配できます。',
  },
  record: {
    en: 'Shifts done {{shiftsDone}} · No-shows {{noShows}}',
    ja: '勤務{{shiftsDone}}回 · 無断欠勤{{noShows}}回',
  },
  replace: { en: 'Replace', ja: '交代する' },
  replaced: {
    en: '{{standby}} replaces {{name}}.',
    ja: '{{name}}さんに代わり、{{standby}}さんを採用しました。',
  },
});
