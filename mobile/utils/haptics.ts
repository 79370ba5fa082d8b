import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Never throws: a phone without a vibration motor must not fail the action it confirms. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
