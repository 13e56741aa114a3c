import { AxiosError } from "axios";

import { createEmitter } from "@/domain/events/emitter";
import type { Network } from "@/services/network";

export type FakeNetwork = Network & { setOnline(isOnline: boolean): void };

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    sendRequest: () => Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK)),
    openSocket: () => () => {},
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
