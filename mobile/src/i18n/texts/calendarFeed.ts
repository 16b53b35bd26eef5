import { wording } from '../wording';

export const calendarFeed = wording({
  headline: { en: 'Your shifts in your own calendar', ja: '勤務をカレンダーに表示' },
  intro: {
    en: 'Add your private address to a calendar app once. Hired shifts appear there, and follow changes and cancellations.',
    ja: '専用のURLをカレンダーアプリに一度登録すると、採用されたお仕事が表示され、変更や中止も反映されます。',
  },
  delayLabel: { en: 'Updates', ja: '反映のタイミング' },
  delay: {
    en: 'Calendar apps can take hours to update. Check Hitohi before you set out.',
    ja: '反映には数時間かかることがあります。出発前にHitohiでご確認ください。',
  },
  privacyLabel: { en: 'Keep it to yourself', ja: 'URLの取り扱い' },
  privacy: {
    en: 'Anyone who has the address can see when and where you work.',
    ja: 'URLを知っている人は、勤務の日時と場所を見ることができます。',
  },
  create: { en: 'Create address', ja: 'URLを発行' },
  address: { en: 'Your private address', ja: 'あなた専用のURL' },
  open: { en: 'Open in calendar app', ja: 'カレンダーアプリで開く' },
  noCalendarApp: {
    en: 'No app here can open it. Copy the address, and add it by URL in your calendar’s settings.',
    ja: '対応するアプリがありません。URLをコピーして、カレンダーの設定から追加してください。',
  },
  copy: { en: 'Copy address', ja: 'URLをコピー' },
  copied: { en: 'Address copied', ja: 'URLをコピーしました' },
  replace: { en: 'Replace', ja: '再発行' },
  replaceTitle: { en: 'Replace the address?', ja: 'URLを再発行しますか？' },
  replaceMessage: {
    en: 'The old address stops working. You will need to add the new one to your calendar.',
    ja: '現在のURLは使えなくなります。新しいURLをカレンダーに登録し直してください。',
  },
  replaceConfirm: { en: 'Replace address', ja: '再発行する' },
  replaced: { en: 'Address replaced', ja: 'URLを再発行しました' },
  revoke: { en: 'Revoke', ja: '連携を解除' },
  revokeTitle: { en: 'Revoke the address?', ja: '連携を解除しますか？' },
  revokeMessage: {
    en: 'Calendars that use it will stop getting your shifts.',
    ja: 'URLは使えなくなり、カレンダーに勤務が反映されなくなります。',
  },
  revokeConfirm: { en: 'Revoke address', ja: '解除する' },
  revoked: { en: 'Address revoked', ja: '連携を解除しました' },
});
