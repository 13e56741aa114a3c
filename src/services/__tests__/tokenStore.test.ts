import { createDeviceTokenStore } from "../tokenStore";

const mockItems = new Map<string, string>();

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockItems.set(key, value),
  deleteItemAsync: async (key: string) => mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

test("a session is read back from the secure store after a restart", async () => {
  const session = { userId: "user", token: "token" };

  await createDeviceTokenStore().writeSession(session);

  expect(await createDeviceTokenStore().readSession()).toEqual(session);
});

test("the device id outlives a sign-out", async () => {
  const tokenStore = createDeviceTokenStore();
  const deviceId = await tokenStore.getDeviceId();

  await tokenStore.deleteSession();

  expect(await tokenStore.getDeviceId()).toBe(deviceId);
});
