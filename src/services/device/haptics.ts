import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  // A phone without a vibration motor rejects the call; the action itself has succeeded.
  FEEDBACK[kind]().catch(() => undefined);
}
