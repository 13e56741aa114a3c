import { startTransition, useLayoutEffect, useState } from "react";

import type { Observable } from "@/domain/run/observable";
import { useServices } from "@/services/ServicesContext";

/** Longer than the spread of a chord's hits, and shorter than a sixteenth note. */
const DELAY_MS = 50;

/**
 * Follows `observable` at most `DELAY_MS` behind, in a transition. The changes of one chord thus
 * cause one render, and that render delays no notehead's color.
 */
export function useDeferredSnapshot<Value>(observable: Observable<Value>): Value {
  const { clock } = useServices();
  const [snapshot, setSnapshot] = useState(observable.getSnapshot);

  useLayoutEffect(() => {
    let stopTimer: (() => void) | undefined;

    function publishSnapshot() {
      stopTimer?.();
      stopTimer = undefined;
      startTransition(() => setSnapshot(observable.getSnapshot()));
    }

    const unsubscribe = observable.subscribe(() => {
      stopTimer ??= clock.startInterval(publishSnapshot, DELAY_MS);
    });
    return () => {
      unsubscribe();
      stopTimer?.();
    };
  }, [clock, observable]);

  return snapshot;
}
