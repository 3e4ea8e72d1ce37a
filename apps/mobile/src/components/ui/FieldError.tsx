import { Platform } from 'react-native';
import { useAnnouncement } from './announcements';
import { AppText } from './AppText';

export function FieldError({ text }: { text: string | undefined }) {
  // iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' && text);
  if (!text) return null;
  return (
    <AppText variant="chip" color="red" role="alert" aria-live="polite">
      {text}
    </AppText>
  );
}
