import { AccessibilityInfo } from "react-native";

/** Returns a function that lists the texts sent to VoiceOver after this call. */
export function recordAnnouncements(): () => string[] {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  announce.mockClear();
  return () => announce.mock.calls.map(([text]) => text);
}
