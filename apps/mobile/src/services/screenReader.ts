import { AccessibilityInfo } from 'react-native';

/** News comes as a sheet closes or the screen changes, and on iOS that cuts a plain announcement short. */
export const speak = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {
    priority: 'high',
  });
