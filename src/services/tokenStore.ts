import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";

import type { AuthSession } from "@/domain/account/types";

/** The credentials of this device, which a backup restored to another device must not carry. */
export interface TokenStore {
  readSession(): Promise<AuthSession | null>;
  writeSession(session: AuthSession): Promise<void>;
  deleteSession(): Promise<void>;
  /** A UUID, generated on first use, by which the server tells devices apart in a conflict. */
  getDeviceId(): Promise<string>;
}

const SESSION_KEY = "authSession";
const DEVICE_ID_KEY = "deviceId";

function writeItem(key: string, value: string): Promise<void> {
  // A sync pass can start after the screen locks.
  const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  return SecureStore.setItemAsync(key, value, { keychainAccessible });
}

export function createDeviceTokenStore(): TokenStore {
  return {
    async readSession() {
      const json = await SecureStore.getItemAsync(SESSION_KEY);
      return json === null ? null : JSON.parse(json);
    },
    writeSession: (session) => writeItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
    async getDeviceId() {
      const storedId = await SecureStore.getItemAsync(DEVICE_ID_KEY);
      if (storedId !== null) return storedId;
      const deviceId = randomUUID();
      await writeItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
  };
}
