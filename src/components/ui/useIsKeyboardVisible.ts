import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** Returns whether a keyboard that opened after the caller mounted is still open. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
