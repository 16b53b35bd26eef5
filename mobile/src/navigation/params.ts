import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FindStackParams, FindTabParams } from './findParams';
import type { WorkStackParams, WorkTabParams } from './workParams';

export type TabParams = FindTabParams &
  WorkTabParams & { Notifications: undefined; MyPage: undefined };

export type StackParams = FindStackParams &
  WorkStackParams & {
    SignIn: undefined;
    Tabs: NavigatorScreenParams<TabParams> | undefined;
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
