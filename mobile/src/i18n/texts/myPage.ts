import { wording } from '../wording';

export const myPage = wording({
  workerNumber: { en: 'Worker number {{number}}', ja: '登録番号 {{number}}' },
  suspended: {
    en: 'You cannot apply for new jobs at present. You can still report work and see your pay. Please call the agency.',
    ja: '現在、新しいお仕事には応募できません。勤務報告と給与の確認はご利用いただけます。派遣会社にお問い合わせください。',
  },
  pay: { en: 'Pay', ja: '給与' },
  weeklyPay: { en: 'Weekly pay', ja: '週払い' },
  aboutWeeklyPay: { en: 'An advance on this week', ja: '今週の給与の一部を申請' },
  earnings: { en: 'Hours and earnings', ja: '勤務時間と給与' },
  aboutEarnings: { en: 'Your shifts, month by month', ja: '月ごとの勤務実績' },
  jobs: { en: 'Jobs', ja: 'お仕事' },
  homeArea: { en: 'Home area', ja: '自宅エリア' },
  homeAreaUnset: { en: 'Not set', ja: '未設定' },
  homeAreaUnnamed: { en: 'A point on the map', ja: '地図で指定した場所' },
  jobAlerts: { en: 'Job alerts', ja: '新着通知' },
  aboutJobAlerts: { en: 'Hear first about new jobs', ja: '条件に合う募集をいち早く' },
  calendarFeed: { en: 'Calendar address', ja: 'カレンダー連携' },
  aboutCalendarFeed: {
    en: 'Shifts in your calendar app',
    ja: 'いつものアプリに勤務を表示',
  },
  settings: { en: 'Settings', ja: '設定' },
  notificationSettings: { en: 'Notification settings', ja: '通知設定' },
  language: { en: 'Language', ja: '言語 (Language)' },
  followPhone: { en: 'Same as this phone', ja: '端末の設定に合わせる' },
  help: { en: 'Help', ja: 'サポート' },
  callAgency: { en: 'Call agency', ja: '派遣会社に電話' },
  credits: { en: 'Credits and licences', ja: '出典とライセンス' },
  openSourceLicences: { en: 'Open-source licences', ja: 'オープンソースライセンス' },
  aboutCredits: {
    en: 'Place search runs on this phone, from a list that is built from these sources.',
    ja: '場所の検索は、次のデータをもとに作成した一覧を使って端末内で行っています。',
  },
  openSource: { en: 'Open website', ja: 'ウェブサイトを開く' },
  signOut: { en: 'Sign out', ja: 'ログアウト' },
  signOutTitle: { en: 'Sign out?', ja: 'ログアウトしますか？' },
  signOutMessage: {
    en: 'This phone will stop getting your notifications. You will need a new code to sign in again.',
    ja: 'この端末には通知が届かなくなります。次回のログインには新しい確認コードが必要です。',
  },
  unsent_one: {
    en: '{{count}} report has not been sent. It stays on this phone, and the agency will not get it until you sign in here again.',
    ja: '未送信の報告が{{count}}件あります。報告は端末に残りますが、この端末でもう一度ログインするまで派遣会社には届きません。',
  },
  unsent_other: {
    en: '{{count}} reports have not been sent. They stay on this phone, and the agency will not get them until you sign in here again.',
    ja: '未送信の報告が{{count}}件あります。報告は端末に残りますが、この端末でもう一度ログインするまで派遣会社には届きません。',
  },
});
