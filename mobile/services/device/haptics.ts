import * as Haptics from 'expo-haptics';

export type Haptic = 'success' | 'failure' | 'hold' | 'select';

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  hold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  select: () => Haptics.selectionAsync(),
};

export function playHaptic(haptic: Haptic): void {
  // A browser refuses to vibrate before the page's first tap, as when a write settles after a reload.
  if (globalThis.navigator?.userActivation?.hasBeenActive === false) return;
  // Rejects on a phone with no vibrator, which must not fail the action.
  PATTERNS[haptic]().catch(() => undefined);
}
