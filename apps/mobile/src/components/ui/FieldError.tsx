import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './AppText';

export function FieldError({ text }: { text: string | undefined }) {
  // iOS has no live regions.
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <AppText variant="chip" color="red" role="alert" aria-live="polite">
      {text}
    </AppText>
  );
}
