import { randomUUID } from "expo-crypto";

import type { TokenStore } from "@/services/tokenStore";

const SESSION_KEY = "stickwise.authSession";
const DEVICE_ID_KEY = "stickwise.deviceId";

export function createBrowserTokenStore(): TokenStore {
  return {
    readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? "null"),
    writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(SESSION_KEY),
    async getDeviceId() {
      const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? randomUUID();
      localStorage.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
  };
}
