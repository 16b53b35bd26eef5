import type { Language } from '@hitohi/core/enums';

/**
 * What iOS shows in its prompts. The app never asks for motion, but expo-location links that API,
 * and Apple refuses a build that links it without a text.
 */
export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location is used only to show the jobs near you. It is never saved.',
    NSMotionUsageDescription: 'Hitohi does not read or save your motion activity.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      '近くのお仕事を表示するためだけに位置情報を使用します。位置情報は保存されません。',
    NSMotionUsageDescription: 'Hitohiがモーションデータを取得・保存することはありません。',
  },
} satisfies Record<Language, Record<string, string>>;
