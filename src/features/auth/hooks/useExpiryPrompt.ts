import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import type { StackParams, TabParams } from "@/routes";
import { selectIsSessionExpired } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

const INTERRUPTIBLE_ROUTES = new Set<string | undefined>([
  "Home",
  "Courses",
  "Compose",
  "Progress",
  "MyGrooves",
  "Settings",
] satisfies (keyof StackParams | keyof TabParams)[]);

/** Opens sign-in once after the session expires, but never over a lesson or a purchase. */
export function useExpiryPrompt(): void {
  const container = useContext(NavigationContainerRefContext);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  useEffect(() => {
    if (!isSessionExpired || !container) return;
    let hasPrompted = false;
    const promptIfIdle = () => {
      if (hasPrompted || !container.isReady()) return;
      if (!INTERRUPTIBLE_ROUTES.has(container.getCurrentRoute()?.name)) return;
      hasPrompted = true;
      container.navigate("SignIn", { reason: "expired" } satisfies StackParams["SignIn"]);
    };
    promptIfIdle();
    return container.addListener("state", promptIfIdle);
  }, [container, isSessionExpired]);
}
