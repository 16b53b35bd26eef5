import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Search: undefined;
  Calendar: undefined;
  Notifications: undefined;
  MyPage: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  JobDetail: { jobId: string };
  ApplyConfirm: { jobId: string };
  MyJob: { jobId: string };
  WorkReport: { jobId: string };
  /** `thenSearch` centres the map on the home area once it is saved. */
  HomeArea: { thenSearch: true } | undefined;
  JobAlerts: undefined;
  NewAlert: undefined;
  AlertedJobs: { noticeId: string };
  WeeklyPay: undefined;
  Earnings: undefined;
  NotificationSettings: undefined;
  CalendarFeed: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** For `useNavigation`, in a part that is not itself a screen. */
export type Navigation = NativeStackScreenProps<StackParams>['navigation'];

/**
 * For going to a screen that may be further down the stack. Without it that screen would be lifted
 * to the top, which freezes a native stack (software-mansion/react-native-screens#4382).
 */
export const BACK_IF_OPEN = { pop: true };
