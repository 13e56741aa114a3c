import * as SecureStore from "expo-secure-store";

import type { AuthSession } from "@/domain/account/types";

export interface TokenStore {
  readSession(): Promise<AuthSession | null>;
  writeSession(session: AuthSession): Promise<void>;
  deleteSession(): Promise<void>;
}

const SESSION_KEY = "authSession";

export function createDeviceTokenStore(): TokenStore {
  return {
    async readSession() {
      const json = await SecureStore.getItemAsync(SESSION_KEY);
      return json === null ? null : JSON.parse(json);
    },
    writeSession: (session) =>
      SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
        // A sync pass can start after the screen locks.
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
  };
}
