// Touch and speech. A phone without a vibration motor rejects, which is no failure of the action.
import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";

export function tapHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
}

export function checkHaptic({ done, wasDone }) {
  if (!done || wasDone) tapHaptic();
  else Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}

export function announce(text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
