import { wording } from '../wording';

export const jobAlerts = wording({
  title: { en: 'Job alerts', ja: '新着通知' },
  about: {
    en: 'You get a notice when a matching job is posted or a slot reopens. Nothing is pushed between 22:00 and 07:00.',
    ja: '条件に合うお仕事の掲載や空きをお知らせします。22時〜翌7時はプッシュ通知を送りません。',
  },
  none: {
    en: 'Save a search to hear as soon as a matching job is posted.',
    ja: '条件を保存すると、新しいお仕事をすぐにお知らせします。',
  },
  full: {
    en: 'You can keep {{most}} alerts. Delete one to add another.',
    ja: '保存できるのは{{most}}件までです。追加するには、いずれかを削除してください。',
  },
  new: { en: 'New alert', ja: '条件を追加' },
  around: { en: 'Around', ja: 'エリア' },
  neverPosition: {
    en: 'Choose a station or town. Alerts never use your current location.',
    ja: '駅や市区町村を選んでください。新着通知に現在地は使いません。',
  },
  keyword: { en: 'Keyword (optional)', ja: 'キーワード（任意）' },
  save: { en: 'Save alert', ja: 'この条件で保存する' },
  saved: { en: 'Alert saved', ja: '条件を保存しました' },
  quoted: { en: '“{{q}}”', ja: '「{{q}}」' },
  anyJob: { en: 'Any job', ja: 'すべてのお仕事' },
  showJobs: { en: 'Show jobs', ja: 'この条件で探す' },
  needsHome: {
    en: 'Paused until you set a home area.',
    ja: '自宅エリアを設定するまで停止中です。',
  },
  newJobs: { en: 'New jobs', ja: '新着のお仕事' },
  stillOpen: {
    en: 'Those that still take applications, nearest first.',
    ja: '現在も募集中のお仕事を、近い順に表示しています。',
  },
  onlyNearest: {
    en: 'These are only the nearest. Open an alert to see the rest.',
    ja: '近いお仕事のみ表示しています。ほかのお仕事は、保存した条件から探せます。',
  },
  noneOpen: {
    en: 'Nothing is left here. Open an alert to see the jobs that match it now.',
    ja: '表示できるお仕事はありません。保存した条件から、募集中のお仕事を探せます。',
  },
  openAlerts: { en: 'See my alerts', ja: '保存した条件を見る' },
  delete: { en: 'Delete alert', ja: '削除する' },
  deleteNamed: { en: 'Delete the alert for {{where}}', ja: '{{where}}の新着通知を削除' },
  deleteQuestion: { en: 'Delete this alert?', ja: 'この新着通知を削除しますか？' },
  deleteConsequence: {
    en: 'You will no longer hear of new jobs that match it.',
    ja: 'この条件の新着のお知らせは届かなくなります。',
  },
});
