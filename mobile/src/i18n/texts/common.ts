import { wording } from '../wording';

export const common = wording({
  back: { en: 'Back', ja: '戻る' },
  cancel: { en: 'Cancel', ja: 'キャンセル' },
  close: { en: 'Close', ja: '閉じる' },
  retry: { en: 'Retry', ja: '再試行' },
  loading: { en: 'Loading…', ja: '読み込み中…' },
  messages: { en: 'Messages', ja: 'メッセージ' },
  today: { en: 'Today', ja: '今日' },
  selected: { en: 'Selected', ja: '選択中' },
  previousMonth: { en: 'Previous month', ja: '前の月' },
  nextMonth: { en: 'Next month', ja: '次の月' },
  perHour: { en: '/h', ja: '/時' },
  break_zero: { en: 'No break', ja: '休憩なし' },
  break_one: { en: '{{count}} min break', ja: '休憩{{count}}分' },
  break_other: { en: '{{count}} min break', ja: '休憩{{count}}分' },
  offline: {
    en: 'Offline. Reports are saved and sent on reconnect.',
    ja: 'オフラインです。報告はあとで送信します。',
  },
  unexpected: {
    en: 'Something went wrong. Please try again.',
    ja: '問題が発生しました。もう一度お試しください。',
  },
  crashed: {
    en: 'This screen ran into a problem. Your unsent reports are safe.',
    ja: '画面を表示できませんでした。未送信の報告は保存されています。',
  },
  cannotOpen: {
    en: 'No browser could open {{url}}',
    ja: 'ブラウザで開けませんでした: {{url}}',
  },
  cannotCall: {
    en: 'This device cannot make calls. The number is {{phone}}.',
    ja: 'この端末からは発信できません。電話番号は {{phone}} です。',
  },
  tryAgain: { en: 'Try again', ja: 'もう一度開く' },
  goBack: { en: 'Go back', ja: '前の画面に戻る' },
  discardTitle: { en: 'Discard your changes?', ja: '入力内容を破棄しますか？' },
  discardMessage: {
    en: 'What you entered has not been sent.',
    ja: '入力した内容はまだ送信されていません。',
  },
  discard: { en: 'Discard', ja: '破棄する' },
  keepEditing: { en: 'Keep editing', ja: '入力を続ける' },
});
