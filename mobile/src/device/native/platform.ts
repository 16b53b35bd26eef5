import type { PushPlatform } from '@hitohi/core/enums';
import { Platform } from 'react-native';

export const PLATFORM: PushPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
