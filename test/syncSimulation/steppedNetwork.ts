import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import { createEmitter } from "@/domain/events/emitter";
import type { Network } from "@/services/network";
import { createTransport } from "@/services/transport";

type Exchange = {
  request: InternalAxiosRequestConfig;
  /** Set once the server has handled the request. */
  response?: AxiosResponse;
  resolve(response: AxiosResponse): void;
  reject(error: Error): void;
};

/** What happens to the request, or to the response if the server already has the request. */
export type Delivery = "deliver" | "lose" | "corrupt";

/** Holds each sync request until the schedule moves it, so that a seed fixes the interleaving. */
export function createSteppedNetwork() {
  const transport = createTransport("http");
  const requestArrivals = createEmitter();
  const sentRequests: InternalAxiosRequestConfig[] = [];
  let exchange: Exchange | null = null;

  const network: Network = {
    openSocket: transport.openSocket,
    subscribe: () => () => {},
    sendRequest(request) {
      if (request.url?.startsWith("/v1/auth/")) return transport.sendRequest(request);
      return new Promise((resolve, reject) => {
        exchange = { request, resolve, reject };
        if (request.method !== "get") sentRequests.push(request);
        requestArrivals.emit();
      });
    },
  };

  return {
    ...network,
    /** Every write that the device has sent, whether or not it arrived. */
    sentRequests,
    /** Delivers a late copy of `request`, whose response nobody reads. */
    deliverDuplicate: transport.sendRequest,
    subscribeToRequests: requestArrivals.subscribe,
    hasOpenExchange: () => exchange !== null,
    /** Leaves the request unanswered for ever, as for an app that was killed. */
    abandonExchange() {
      exchange = null;
    },
    async advanceExchange(delivery: Delivery) {
      if (!exchange) return;
      const { request, response, resolve, reject } = exchange;
      if (!response && delivery === "deliver") {
        exchange.response = await transport.sendRequest(request);
        return;
      }
      exchange = null;
      if (!response || delivery === "lose") reject(new AxiosError("timeout", AxiosError.ETIMEDOUT));
      else if (delivery === "corrupt") resolve({ ...response, data: response.data.slice(0, -10) });
      else resolve(response);
    },
  };
}
