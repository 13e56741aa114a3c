import { addEventListener, configure } from "@react-native-community/netinfo";

import type { Unsubscribe } from "@/domain/events/emitter";

import { createTransport, type Transport } from "./transport";

export interface Network extends Transport {
  /** Calls `listener` with the current state, and again whenever it may have changed. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export function createDeviceNetwork(apiUrl: string): Network {
  // NetInfo probes a third-party URL unless it is given another.
  configure({ reachabilityUrl: `${apiUrl}/healthz`, useNativeReachability: false });
  return {
    ...createTransport("xhr"),
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        // Both are null until they are known.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
