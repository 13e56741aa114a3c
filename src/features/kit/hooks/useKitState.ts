import { useSyncExternalStore } from "react";

import { getKitId } from "@/domain/midi/mapping";
import type { KitConnectionState } from "@/services/midi/kitConnection";
import type { KitSource } from "@/services/midi/sourceDiscovery";
import { useServices } from "@/services/ServicesContext";

export function useKitState(): KitConnectionState {
  const { kit } = useServices();
  return useSyncExternalStore(kit.subscribe, kit.getState);
}

/** Unlike `useKitState`, it causes no render during scans and connection attempts. */
export function useConnectedSource(): KitSource | null {
  const { kit } = useServices();
  return useSyncExternalStore(kit.subscribe, () => {
    const { link } = kit.getState();
    return link.status === "connected" ? link.source : null;
  });
}

export function useIsConnected(kitId: string): boolean {
  const source = useConnectedSource();
  return source !== null && getKitId(source) === kitId;
}
