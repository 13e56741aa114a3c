import { AxiosError } from "axios";

import { createEmitter } from "@/domain/events/emitter";
import type { Network } from "@/services/network";
import { createMemoryServer, type MemoryServer } from "@dev/memoryServer";

type StubbedResponse = { path: string; status: number; data?: unknown };

export type FakeNetwork = Network & {
  server: MemoryServer;
  setOnline(isOnline: boolean): void;
  /** Answers the requests whose URL starts with `path`, until it is called with null. */
  stubResponse(response: StubbedResponse | null): void;
  /** Runs `task` after the server handles the next request. The response is lost if it rejects. */
  delayNextResponse(task: () => Promise<unknown>): void;
};

/** Pass one `server` to two networks to connect two devices. */
export function createFakeNetwork(server = createMemoryServer()): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  let stub: StubbedResponse | null = null;
  const delayTasks: (() => Promise<unknown>)[] = [];
  return {
    server,
    async sendRequest(config) {
      if (!isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      if (stub && config.url?.startsWith(stub.path)) {
        return { status: stub.status, data: stub.data, statusText: "", headers: {}, config };
      }
      const response = await server.sendRequest(config);
      await delayTasks.shift()?.();
      return response;
    },
    openSocket: server.openSocket,
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
    stubResponse(response) {
      stub = response;
    },
    delayNextResponse(task) {
      delayTasks.push(task);
    },
  };
}
