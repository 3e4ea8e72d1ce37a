import * as Haptics from 'expo-haptics';

// A phone with no vibrator rejects, and that is no reason to fail.
const buzz = (type: Haptics.NotificationFeedbackType) =>
  void Haptics.notificationAsync(type).catch(() => {});

export const haptics = {
  success: () => buzz(Haptics.NotificationFeedbackType.Success),
  warning: () => buzz(Haptics.NotificationFeedbackType.Warning),
};
