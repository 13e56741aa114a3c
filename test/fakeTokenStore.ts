import type { AuthSession } from "@/domain/account/types";
import type { TokenStore } from "@/services/tokenStore";

export function createFakeTokenStore(): TokenStore {
  let storedSession: AuthSession | null = null;
  return {
    readSession: async () => storedSession,
    async writeSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}
