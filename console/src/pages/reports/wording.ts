import { wording } from '../../i18n/wording';

export const useWords = wording('reports', {
  title: { en: 'Reports', ja: '勤務報告' },
  subtitle: {
    en: 'Compare scheduled, tapped and reported times, then approve or amend',
    ja: '予定・打刻・報告の照合と、承認・修正',
  },
  waiting: { en: 'To approve', ja: '承認待ち' },
  unreported: { en: 'Not reported', ja: '未提出' },
  approved: { en: 'Approved', ja: '承認済み' },
  waitingEmpty: {
    en: 'Nothing to approve. New reports appear here as they arrive.',
    ja: '承認待ちの勤務報告はありません。新しい報告は自動で表示されます。',
  },
  unreportedEmpty: {
    en: 'No report is missing. A shift that ends without one appears here.',
    ja: '未提出の勤務報告はありません。報告のないまま終了した勤務がここに表示されます。',
  },
  approvedEmpty: {
    en: 'Reports move here once you approve them.',
    ja: '承認した勤務報告がここに表示されます。',
  },
  noMatch: {
    en: 'Nothing matches. Change the search or the date.',
    ja: '該当する勤務はありません。キーワードや日付を変更してください。',
  },
  unreportedReach: {
    en: 'Taps from a cancelled hire or a no-show are listed for {{days}} days. Choose a date to see older ones.',
    ja: '採用取消・無断欠勤のスタッフの打刻は{{days}}日間表示されます。それ以前の分は日付を指定してください。',
  },
  approvedReach: {
    en: 'This searches what was approved in the last {{days}} days. Choose a date to look further back.',
    ja: '直近{{days}}日間に承認した報告から検索しています。それ以前の分は日付を指定してください。',
  },

  scheduled: { en: 'Scheduled', ja: '予定' },
  tapped: { en: 'Tapped', ja: '打刻' },
  reported: { en: 'Reported', ja: '報告' },
  flags: { en: 'Flags', ja: '確認事項' },
  noBreak: { en: 'no break', ja: '休憩なし' },
  breakOf: { en: 'break {{minutes}} min', ja: '休憩{{minutes}}分' },
  arrivedAt: { en: 'Arrived {{time}}', ja: '{{time}} 到着' },
  trueTime: { en: 'really {{time}}', ja: '実際は{{time}}' },
  receivedAt: { en: 'received {{time}}', ja: '{{time}}に受信' },
  noTaps: { en: 'No taps', ja: '打刻なし' },
  start: { en: 'Start', ja: '開始' },
  end: { en: 'End', ja: '終了' },
  break: { en: 'Break', ja: '休憩' },
  worked: { en: 'Worked', ja: '実働' },
  basePay: { en: 'Base pay', ja: '基本給' },

  cancelled_hire: { en: 'Hire was cancelled', ja: '採用取消済み' },
  extra_time: { en: '{{time}} over schedule', ja: '予定を{{time}}超過' },
  no_arrival: { en: 'No arrival', ja: '到着未確認' },
  late: { en: '{{time}} late', ja: '{{time}}遅刻' },
  short_break: { en: 'Short break', ja: '休憩不足' },
  wrong_clock: { en: 'Wrong phone clock', ja: '端末の時刻ずれ' },
  corrected: { en: 'Corrected', ja: '訂正あり' },
  amended: { en: 'Set by coordinator', ja: '担当者が入力' },
  brokenPosting: { en: 'Posting needs correcting', ja: '案件の修正が必要' },
  flaggedNoShow: { en: 'Flagged as no-show', ja: '無断欠勤の記録あり' },
  flagNoShow: { en: 'Flag as no-show', ja: '無断欠勤として記録' },
  undoNoShow: { en: 'Undo no-show', ja: '無断欠勤を取り消す' },
  flagNoShowDone: {
    en: '{{name}} is flagged as a no-show, and gets no reminder to report.',
    ja: '{{name}}さんを無断欠勤として記録しました。勤務報告の催促は送られません。',
  },
  undoNoShowDone: {
    en: '{{name}} is no longer flagged as a no-show.',
    ja: '{{name}}さんの無断欠勤を取り消しました。',
  },

  open: { en: 'Open', ja: '詳細' },
  approve: { en: 'Approve', ja: '承認' },
  approveSelected: { en: 'Approve selected', ja: '選択した報告を承認' },
  approveDone_one: { en: '{{count}} report approved.', ja: '{{count}}件を承認しました。' },
  approveDone_other: { en: '{{count}} reports approved.', ja: '{{count}}件を承認しました。' },
  approveAll: { en: 'Approve all unflagged', ja: '確認事項のない報告を一括承認' },
  approveAllTitle_one: {
    en: 'Approve {{count}} report?',
    ja: '{{count}}件の勤務報告を承認しますか？',
  },
  approveAllTitle_other: {
    en: 'Approve {{count}} reports?',
    ja: '{{count}}件の勤務報告を承認しますか？',
  },
  approveAllBody: {
    en: 'These are approved with the times shown here. One that its worker corrects meanwhile is left for you to check.',
    ja: 'ここに表示された時間で承認します。この間にスタッフが訂正した報告は、承認されずに残ります。',
  },
  allFlagged: {
    en: 'Every waiting report has a flag. Open each one to check it.',
    ja: '承認待ちの報告には、すべて確認事項があります。1件ずつ確認してください。',
  },

  amend: { en: 'Amend', ja: '修正' },
  amendTitle: { en: 'Amend the report of {{name}}', ja: '{{name}}さんの勤務報告を修正' },
  amendConfirm: { en: 'Amend and approve', ja: '修正して承認' },
  amendDone: { en: 'Amended. {{name}} has been told.', ja: '修正し、{{name}}さんに通知しました。' },
  file: { en: 'File report', ja: '代理入力' },
  fileTitle: { en: 'File a report for {{name}}', ja: '{{name}}さんの勤務報告を代理入力' },
  fileConfirm: { en: 'File and approve', ja: '入力して承認' },
  fileDone: { en: 'Filed. {{name}} has been told.', ja: '入力し、{{name}}さんに通知しました。' },
  outcome: { en: '{{time}} worked · {{pay}}', ja: '実働{{time}} · {{pay}}' },
  changedMeanwhile: {
    en: 'This report changed while you were typing. It now says {{times}}.',
    ja: '入力中に勤務報告が更新されました。現在の内容は{{times}}です。',
  },
  seen: { en: 'I have seen it', ja: '確認しました' },

  taps: { en: 'Taps', ja: '打刻' },
  versions: { en: 'Versions', ja: '報告の履歴' },
  noVersions: { en: 'No report yet', ja: '報告はまだありません' },
  byTool: { en: 'Another system', ja: '外部システム' },
});
