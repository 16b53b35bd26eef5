import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams, TabParams } from './params';

export const Pages = createNativeStackNavigator<StackParams>();
export const Tabs = createBottomTabNavigator<TabParams>();
