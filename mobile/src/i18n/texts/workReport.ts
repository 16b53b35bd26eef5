import { wording } from '../wording';

export const workReport = wording({
  title: { en: 'Work report', ja: '勤務報告' },
  scheduled: { en: 'Scheduled {{shift}} · {{rest}}', ja: '予定 {{shift}} · {{rest}}' },
  actualStart: { en: 'Actual start', ja: '開始時刻' },
  actualEnd: { en: 'Actual end', ja: '終了時刻' },
  digitsAreEnough: { en: 'Type 1720 for 17:20.', ja: '数字だけで入力できます（例：1720）。' },
  nextDay: { en: 'next day', ja: '翌日' },
  dayBefore: { en: 'day before', ja: '前日' },
  now: { en: 'Now', ja: '現在時刻にする' },
  notOver: {
    en: 'Finishing early? It is {{time}}.',
    ja: '現在 {{time}} です',
  },
  stayedOn: { en: 'Worked longer? It is {{time}}.', ja: '現在 {{time}} です' },
  cameLate: { en: 'You tapped Arrived at {{time}}.', ja: '到着は {{time}} でした' },
  startThen: { en: 'Use as start', ja: '開始時刻にする' },
  breakMinutes: { en: 'Break minutes', ja: '休憩時間（分）' },
  useTaps: { en: 'Use my taps: {{minutes}}', ja: '打刻から入力：{{minutes}}分' },
  worked: { en: 'Worked', ja: '実働時間' },
  comment: { en: 'Comment (optional)', ja: 'コメント（任意）' },
  confirm: { en: 'These times are correct.', ja: 'この内容に間違いありません。' },
  submit: { en: 'Submit report', ja: '報告を送信する' },
  saved: { en: 'Report saved', ja: '勤務報告を保存しました' },
  savedOffline: {
    en: 'It will be sent when you are back online.',
    ja: 'オンラインに戻ると自動で送信されます。',
  },
  refused: { en: 'Your report was not accepted', ja: '勤務報告を受け付けられませんでした' },
});
