import { useEffect, useEffectEvent, useState } from "react";

import { applyStroke, type DrumCheckState, INITIAL_CHECK } from "@/domain/midi/drumCheck";
import type { KitIdentity, KitMapping } from "@/domain/midi/types";
import { useServices } from "@/services/ServicesContext";

import { useKitMapping } from "./useKitMapping";

/** Feeds the kit's notes to a drum check, and saves each change of the mapping at once. */
export function useDrumCheck(identity: KitIdentity) {
  const { kit } = useServices();
  const { mapping: savedMapping, saveMapping } = useKitMapping(identity);
  const [state, setState] = useState<DrumCheckState>({
    check: INITIAL_CHECK,
    mapping: savedMapping,
  });

  useEffect(
    () =>
      kit.subscribeToNotes(({ note, pedalValue }) =>
        setState((current) => applyStroke(current, { note, pedalValue })),
      ),
    [kit],
  );

  const saveIfChanged = useEffectEvent((mapping: KitMapping) => {
    if (mapping !== savedMapping) saveMapping(mapping);
  });
  useEffect(() => saveIfChanged(state.mapping), [state.mapping]);

  return [state, setState] as const;
}
