import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect } from './device-services';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  key: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  drag: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export function playHaptic(effect: HapticEffect): void {
  // A device without a vibrator rejects, which changes nothing for the user.
  EFFECTS[effect]().catch(() => undefined);
}
