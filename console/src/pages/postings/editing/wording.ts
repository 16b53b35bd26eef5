import { wording } from '../../../i18n/wording';

export const useWords = wording('postingForm', {
  createTitle: { en: 'New posting', ja: '案件を作成' },
  createBody: {
    en: 'It shows on the map at once, and workers with a matching job alert are told.',
    ja: '公開するとすぐに地図に表示され、新着通知の条件に合うスタッフに通知されます。',
  },
  publish: { en: 'Publish', ja: '公開する' },
  published: { en: '{{title}} is published.', ja: '「{{title}}」を公開しました。' },
  editTitle: { en: 'Edit posting', ja: '案件を編集' },

  hoursHint: {
    en: 'For a night shift, end at 06:00 or 30:00.',
    ja: '夜勤の終了は 06:00 でも 30:00 でも入力できます。',
  },
  deadlineHint: {
    en: 'If blank, until the shift starts.',
    ja: '空欄の場合は勤務開始まで募集します。',
  },
  chooseSite: {
    en: 'Choose a site, or add a new one.',
    ja: '勤務地を選ぶか、新しく追加してください。',
  },
  changeSite: { en: 'Change', ja: '変更' },
  keepSite: { en: 'Keep', ja: '変更しない' },

  hiredKeepWage: {
    en: 'Anyone already hired keeps their higher wage.',
    ja: '採用済みのスタッフには、引き下げ前の時給が適用されます。',
  },
  confirmTitle: { en: 'Save and tell the workers?', ja: '保存してスタッフに通知しますか？' },
  confirm: { en: 'Save and tell', ja: '保存して通知' },
  notSaved: { en: 'Nothing has been saved or sent yet.', ja: 'まだ保存も通知もされていません。' },
  changedMeanwhile: {
    en: 'Changed by someone else since you opened this. Saving changes only the fields that you edit.',
    ja: 'この画面を開いた後に、次の項目が変更されました。保存されるのは、ここで編集した項目だけです。',
  },

  detailsBody: {
    en: 'Only hired workers get these, including anyone you hire later.',
    ja: '採用したスタッフにのみ届きます。後から採用したスタッフにも自動で送られます。',
  },
  detailsHint: {
    en: 'The way in, whom to ask for, and anything to know on the day.',
    ja: '入館方法、当日の担当者、注意事項など。',
  },
  message: { en: 'Message', ja: '本文' },
  send: { en: 'Send', ja: '送信する' },
});
