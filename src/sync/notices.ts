import type { ServerAccess } from "@/api/client";
import type { ApiTypes } from "@/api/responseSchemas";

import { getBackoffDelayMs } from "./backoff";

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps the notice socket open until the returned function is called. `onNotice` is called for
 * every message, and when the server refuses `token`: either way, the next pull has the details.
 */
export function subscribeToNotices(
  { apiUrl, network }: ServerAccess,
  token: string,
  onNotice: () => void,
): () => void {
  const authentication: ApiTypes["NoticeAuthentication"] = { type: "authenticate", token };
  let failureCount = 0;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function openSocket() {
    closeSocket = network.openSocket({
      url: `${apiUrl.replace(/^http/, "ws")}/v1/sync/notices`,
      firstMessage: JSON.stringify(authentication),
      onMessage() {
        failureCount = 0;
        onNotice();
      },
      onClose(code) {
        if (code === UNAUTHORIZED_CLOSE_CODE) return onNotice();
        failureCount += 1;
        reconnectionTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
      },
    });
  }

  openSocket();
  return () => {
    clearTimeout(reconnectionTimer);
    closeSocket();
  };
}
