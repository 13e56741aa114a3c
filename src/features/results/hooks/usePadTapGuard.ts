import { useEffect, useState } from "react";

import { hasPadHits, type RunResult } from "@/domain/run/result";

const GUARD_DURATION_MS = 1200;

/**
 * Returns true for a moment after a run on the pads. The buttons of Results appear where the pads
 * were, so a tap past the last barline would otherwise leave the screen before it is seen.
 */
export function usePadTapGuard(result: RunResult): boolean {
  const [isGuarding, setIsGuarding] = useState(() => hasPadHits(result));

  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);

  return isGuarding;
}
