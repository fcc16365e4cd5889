import * as Haptics from 'expo-haptics';

type Feel = 'tick' | 'lift' | 'success';

const PLAYERS: Record<Feel, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** A touch of feedback. The system stays still where the user has turned haptics off. */
export function feel(kind: Feel): void {
  void PLAYERS[kind]();
}
