import { randomUUID } from "node:crypto";

import type { AuthSession } from "@/domain/account/types";
import type { TokenStore } from "@/services/tokenStore";

export function createFakeTokenStore(): TokenStore {
  const deviceId = randomUUID();
  let storedSession: AuthSession | null = null;
  return {
    getDeviceId: async () => deviceId,
    readSession: async () => storedSession,
    async writeSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}
