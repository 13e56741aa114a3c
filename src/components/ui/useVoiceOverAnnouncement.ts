import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read each new `text`, because React Native implements `aria-live` on Android only. */
export function useVoiceOverAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (Platform.OS !== "ios" || text === undefined) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
