import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { createHandsFreeDetector, type HandsFreeGesture } from "@/domain/run/handsFree";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";

/** Reports a double hit on the kit's crash or ride, while the screen is focused and the setting is on. */
export function useHandsFree(onGesture: (gesture: HandsFreeGesture) => void) {
  const { clock, kit } = useServices();
  const { isHandsFreeOn } = useAppSelector(selectSettings);
  const isFocused = useIsFocused();
  const handleGesture = useEffectEvent(onGesture);

  useEffect(() => {
    if (!isHandsFreeOn || !isFocused) return;
    const detector = createHandsFreeDetector(clock, (gesture) => handleGesture(gesture));
    const unsubscribe = kit.subscribeToHits(detector.addHit);
    return () => {
      unsubscribe();
      detector.dispose();
    };
  }, [clock, kit, isHandsFreeOn, isFocused]);
}
