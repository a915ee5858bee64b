import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { noop } from 'es-toolkit';

// Both calls reject on devices without a vibration motor.

export function playSelectionHaptic(): void {
  selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
