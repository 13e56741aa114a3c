import { getKitId } from "@/domain/midi/mapping";
import { createPresetMapping } from "@/domain/midi/presets";
import type { KitIdentity, KitMapping } from "@/domain/midi/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveKitMapping, selectKitProfile } from "@/store/kitSlice";

/** Returns the kit's saved mapping, or its preset while it has no profile. */
export function useKitMapping(kit: KitIdentity) {
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => selectKitProfile(state, getKitId(kit)));
  const mapping: KitMapping = profile ?? createPresetMapping(kit.name);
  return {
    mapping,
    hasProfile: profile !== undefined,
    saveMapping: (nextMapping: KitMapping) => void dispatch(saveKitMapping(kit, nextMapping)),
  };
}
