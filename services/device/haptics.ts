import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelSuccess(): void {
  // A phone without a vibrator, or with it turned off, has nothing to report.
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
