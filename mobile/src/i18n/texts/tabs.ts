import { wording } from '../wording';

export const tabs = wording({
  Search: { en: 'Search', ja: 'さがす' },
  Calendar: { en: 'Calendar', ja: 'カレンダー' },
  Notifications: { en: 'Notifications', ja: 'お知らせ' },
  MyPage: { en: 'My page', ja: 'マイページ' },
  unread: { en: 'Notifications, {{unread}} unread', ja: 'お知らせ、未読{{unread}}件' },
});
