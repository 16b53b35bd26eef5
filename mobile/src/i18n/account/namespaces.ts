import { calendarFeed } from './calendarFeed';
import { myPage } from './myPage';
import { notifications } from './notifications';
import { signIn } from './signIn';
import { tabs } from './tabs';

export const accountNamespaces = { calendarFeed, myPage, notifications, signIn, tabs };
