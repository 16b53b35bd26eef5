import { wording } from '../../i18n/wording';

export const useImportWords = wording('import', {
  import: { en: 'Import', ja: '取り込み' },
  workersTitle: { en: 'Import workers', ja: 'スタッフの取り込み' },
  sitesTitle: { en: 'Import sites', ja: '勤務地の取り込み' },
  postingsTitle: { en: 'Import postings', ja: '案件の取り込み' },
  workersMatch: {
    en: 'A known registration number updates that worker, and a new one adds a worker. You see every change before it is saved.',
    ja: '登録番号が一致するスタッフは更新し、それ以外は追加します。保存する前に内容を確認できます。',
  },
  sitesMatch: {
    en: 'A known name updates that site, and a new one adds a site. You see every change before it is saved.',
    ja: '名前が一致する勤務地は更新し、それ以外は追加します。保存する前に内容を確認できます。',
  },
  postingsMatch: {
    en: 'A known posting code updates that posting, and a new one publishes a posting. You see every change before it is saved.',
    ja: '案件コードが一致する案件は更新し、それ以外は新しく公開します。保存する前に内容を確認できます。',
  },

  chooseFile: { en: 'Choose a file, or drop it here', ja: 'ファイルを選択またはドロップ' },
  limits: {
    en: 'Excel (.xlsx) or CSV, up to {{megabytes}} MB and {{rows}} rows',
    ja: 'Excel（.xlsx）または CSV、{{megabytes}}MB・{{rows}}行まで',
  },
  cannotOpen: { en: 'This file could not be opened.', ja: 'このファイルを開けませんでした。' },
  paste: { en: 'Or paste cells', ja: 'またはセルを貼り付け' },
  pasteHint: {
    en: 'Copy them from Excel together with their headings.',
    ja: 'Excelで、見出しの行も含めてコピーしてください。',
  },
  pasted: { en: 'Pasted cells', ja: '貼り付けたセル' },
  preview: { en: 'Preview', ja: '内容を確認' },
  template: { en: 'Start from a template:', ja: 'テンプレート：' },
  another: { en: 'Choose again', ja: '選び直す' },

  reading: { en: 'Reading the file…', ja: 'ファイルを読み込んでいます…' },
  checking: { en: 'Checking rows…', ja: '内容を確認しています…' },
  saving: { en: 'Saving…', ja: '保存しています…' },
  progress: { en: '{{done}} of {{total}}', ja: '{{done}} / {{total}}行' },
  keepOpen: {
    en: 'Keep this page open. Either every row is saved, or none.',
    ja: 'このページを開いたままお待ちください。一部の行だけが保存されることはありません。',
  },

  added: { en: 'To add', ja: '追加' },
  changed: { en: 'To change', ja: '変更' },
  unchanged: { en: 'Unchanged', ja: '変更なし' },
  notified: { en: 'To notify', ja: '通知する人' },
  errors: { en: 'Errors', ja: 'エラー' },
  row: { en: 'Row {{row}}', ja: '{{row}}行目' },
  onlyFirst: {
    en: 'Showing the first {{shown}} of {{total}}.',
    ja: '{{total}}件のうち、最初の{{shown}}件を表示しています。',
  },
  ignoredColumns: { en: 'Ignored columns: {{names}}', ja: '取り込まない列：{{names}}' },
  ignoredSheets: {
    en: 'Only one sheet is read. Ignored: {{names}}',
    ja: '読み込むシートは1つです。取り込まないシート：{{names}}',
  },
  separator: { en: ', ', ja: '、' },

  hasErrors: {
    en: 'Nothing has been saved. Correct the errors, then choose the file again.',
    ja: 'まだ保存されていません。エラーを直して、選び直してください。',
  },
  stale: {
    en: 'The records changed after your preview, so nothing was saved. Check this new preview.',
    ja: '確認後にデータが変更されたため、保存していません。最新の内容をもう一度確認してください。',
  },
  upToDate: {
    en: 'Every row is already saved, so there is nothing to change.',
    ja: 'すべて登録済みの内容と同じです。変更はありません。',
  },
  noRows: {
    en: 'There are no rows under the headings.',
    ja: '見出しの下にデータの行がありません。',
  },
  saveOne: { en: 'Save 1 row', ja: '1件を保存' },
  saveMany: { en: 'Save {{rows}} rows', ja: '{{rows}}件を保存' },
  saved: {
    en: 'Imported: {{added}} added, {{changed}} changed.',
    ja: '取り込みました（追加{{added}}件、変更{{changed}}件）。',
  },
});

export const useExportWords = wording('export', {
  export: { en: 'Export', ja: '書き出し' },
  workersTitle: { en: 'Export workers', ja: 'スタッフの書き出し' },
  sitesTitle: { en: 'Export sites', ja: '勤務地の書き出し' },
  postingsTitle: { en: 'Export postings', ja: '案件の書き出し' },
  workersAbout: {
    en: 'Every worker, in a file that you can edit and import again.',
    ja: 'すべてのスタッフを書き出します。編集して、再度取り込むこともできます。',
  },
  sitesAbout: {
    en: 'Every site, in a file that you can edit and import again.',
    ja: 'すべての勤務地を書き出します。編集して、再度取り込むこともできます。',
  },
  postingsAbout: {
    en: 'The postings on these dates, except cancelled ones, in a file that you can edit and import again.',
    ja: '期間内の案件（中止を除く）を書き出します。編集して、再度取り込むこともできます。',
  },
  bankRun: { en: 'Export requests', ja: '申請の書き出し' },
  alreadyExported: {
    en: 'Some of these were already exported on {{moment}}. If the bank has that file, mark them as paid first, or they will be paid twice.',
    ja: '{{moment}}に書き出し済みの申請が含まれます。そのファイルで振込済みの場合は、二重払いを防ぐため、先に振込済みにしてください。',
  },
  bankRunAbout: {
    en: 'For the bank run. Once the transfers are made, mark the requests as paid.',
    ja: '振込に使う一覧です。振込が終わったら、申請を「振込済み」にしてください。',
  },
  payroll: { en: 'Payroll file', ja: '給与データ' },
  payrollAbout: {
    en: 'Approved hours, base pay and advances, by shift and by worker. Your payroll system adds premiums, tax and insurance.',
    ja: '承認済みの労働時間、基本給、週払い済み額を、勤務ごと・スタッフごとに書き出します。割増賃金、税、保険料は給与システムで計算してください。',
  },
  approved: { en: 'Approved', ja: '承認済み' },
  unapproved: { en: 'Unapproved', ja: '未承認' },
  unreported: { en: 'Unreported', ja: '未報告' },
  outstanding: {
    en: 'The file names unapproved and unreported shifts, and leaves them out of the totals.',
    ja: '未承認・未報告の勤務はファイルに記載されますが、合計には含まれません。',
  },
  openReports: { en: 'Open Reports', ja: '勤務報告を開く' },
  from: { en: 'First work date', ja: '開始日' },
  to: { en: 'Last work date', ja: '終了日' },
  format: { en: 'Format', ja: '形式' },
  xlsx: { en: 'Excel (.xlsx)', ja: 'Excel（.xlsx）' },
  csv: { en: 'CSV', ja: 'CSV' },
  download: { en: 'Download', ja: 'ダウンロード' },
});
