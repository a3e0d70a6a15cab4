import * as Haptics from "expo-haptics";

import type { HapticKind } from "@/lib/services";

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator rejects, which must not fail the action.
  HAPTIC_PLAYERS[kind]().catch(() => {});
}
