import { storedPurchaseRefusal } from "@/database/purchases";
import { signInTestUser, TEST_EMAIL } from "@test/account";
import { createTestDraft, createTestRun } from "@test/records";
import {
  launchDevice,
  launchGuestDevice,
  launchSignedInDevice,
  syncDevices,
} from "@test/testDevice";

import { saveComposition } from "../compositionEdits";
import { selectCompositions } from "../compositionsSlice";
import { selectIsPro } from "../entitlementSlice";
import { selectProgressByLesson } from "../lessonProgressSlice";
import { runOwnerTransaction } from "../ownerData";
import { queuePurchaseProof } from "../purchaseProofs";
import { saveRun } from "../runs";
import { retrySync } from "../synchronization";
import { selectSyncState } from "../syncSlice";

const PROOF = { store: "apple", token: "proof" } as const;
const VALIDATION_ERROR = { code: "invalid_request", message: "bpm is out of range", field: "bpm" };

test("a queue longer than one batch reaches a second device", async () => {
  const phone = await launchSignedInDevice();
  for (let index = 0; index < 150; index++) await phone.dispatch(saveRun(createTestRun()));

  await syncDevices(phone);

  const tablet = await launchSignedInDevice(phone);
  expect(tablet.select(selectProgressByLesson)["pulse-01"]?.attempts).toBe(150);
});

describe.each([
  ["500", { status: 500, data: { code: "internal", message: "" } }],
  ["HTML", { status: 200, data: "<html></html>" }],
  [
    "JSON of the wrong shape",
    { status: 200, data: { rejections: null, sessions: [{ id: 1 }], cursor: 999 } },
  ],
  ["a proxy's 404", { status: 404, data: "Not Found" }],
])("while the server answers %s", (_description, response) => {
  async function failOnePass() {
    const device = await launchSignedInDevice();
    await device.dispatch(saveRun(createTestRun()));
    await device.dispatch(saveComposition(createTestDraft()));
    device.services.network.stubResponse({ path: "/", ...response });
    await expect(syncDevices(device)).rejects.toMatchObject({ kind: "unavailable" });
    return device;
  }

  test("every write stays pending", async () => {
    const device = await failOnePass();

    expect(device.select(selectSyncState)).toMatchObject({
      lastOutcome: "failed",
      pendingCount: 3,
      refusedCount: 0,
    });
  });

  test("nothing is missing once it recovers", async () => {
    const phone = await failOnePass();
    phone.services.network.stubResponse(null);

    await syncDevices(phone);

    const tablet = await launchSignedInDevice(phone);
    expect(await tablet.listSessions()).toHaveLength(1);
    expect(tablet.select(selectCompositions)).toHaveLength(1);
  });
});

test("a push whose response was lost is counted once", async () => {
  const device = await launchSignedInDevice();
  await device.dispatch(saveRun(createTestRun()));
  device.services.network.delayNextResponse(() => Promise.reject(new Error("timeout")));
  await expect(syncDevices(device)).rejects.toMatchObject({ kind: "unreachable" });

  await syncDevices(device);

  expect(device.select(selectProgressByLesson)["pulse-01"]?.attempts).toBe(1);
  expect(device.select(selectSyncState).pendingCount).toBe(0);
});

describe("a refused session", () => {
  async function refuseFirstSession() {
    const device = await launchSignedInDevice();
    await device.dispatch(saveRun(createTestRun()));
    await device.dispatch(saveRun(createTestRun()));
    const data = { rejections: [{ collection: "sessions", index: 0, error: VALIDATION_ERROR }] };
    device.services.network.stubResponse({ path: "/v1/sync/push", status: 200, data });
    await syncDevices(device);
    return device;
  }

  test("stays in the queue and does not block the others", async () => {
    const device = await refuseFirstSession();

    expect(device.select(selectSyncState)).toMatchObject({ pendingCount: 0, refusedCount: 1 });
  });

  test("is sent again when the user retries", async () => {
    const device = await refuseFirstSession();
    device.services.network.stubResponse(null);

    await device.dispatch(retrySync());
    await syncDevices(device);

    expect(device.select(selectSyncState)).toMatchObject({ pendingCount: 0, refusedCount: 0 });
  });

  test("is isolated when it makes the server refuse its whole batch", async () => {
    const device = await launchSignedInDevice();
    await device.dispatch(saveRun(createTestRun({ bpm: 80.5 })));
    await device.dispatch(saveRun(createTestRun()));
    const { network } = device.services;
    jest
      .spyOn(network, "sendRequest")
      .mockImplementation(async (config) =>
        config.data?.includes("80.5")
          ? { status: 400, data: VALIDATION_ERROR, statusText: "", headers: {}, config }
          : network.server.sendRequest(config),
      );

    await syncDevices(device);

    expect(device.select(selectSyncState)).toMatchObject({ pendingCount: 0, refusedCount: 1 });
  });
});

describe("a purchase proof", () => {
  test("queued by a guest survives a restart and attaches at sign-in", async () => {
    const guest = await launchGuestDevice();
    await guest.dispatch(queuePurchaseProof(PROOF));
    const restarted = await launchDevice(guest.services);

    await signInTestUser(restarted);
    await syncDevices(restarted);

    expect((await launchSignedInDevice(restarted)).select(selectIsPro)).toBe(true);
  });

  test("stays queued while the store is unavailable, without blocking sessions", async () => {
    const device = await launchSignedInDevice();
    await device.dispatch(queuePurchaseProof(PROOF));
    await device.dispatch(saveRun(createTestRun()));
    const { network } = device.services;
    network.stubResponse({
      path: "/v1/purchases",
      status: 503,
      data: { code: "store_unavailable", message: "" },
    });

    await expect(syncDevices(device)).rejects.toThrow();

    expect(device.select(selectSyncState).pendingCount).toBe(1);
    expect(network.server.accounts.get(TEST_EMAIL)?.sessions.size).toBe(1);
  });

  test("bound to another account stores that refusal", async () => {
    const device = await launchSignedInDevice();
    const code = "purchase_bound_to_other_account";
    await device.dispatch(queuePurchaseProof(PROOF));
    device.services.network.stubResponse({
      path: "/v1/purchases",
      status: 409,
      data: { code, message: "" },
    });

    await syncDevices(device);

    expect(await device.dispatch(runOwnerTransaction(storedPurchaseRefusal.read))).toBe(code);
  });
});
