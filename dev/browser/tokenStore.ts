import type { TokenStore } from "@/services/tokenStore";

const SESSION_KEY = "stickwise.authSession";

export function createBrowserTokenStore(): TokenStore {
  return {
    readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? "null"),
    writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(SESSION_KEY),
  };
}
