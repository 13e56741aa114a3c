import { signInTestUser, TEST_EMAIL } from "@test/account";
import { createTestDraft, createTestRun } from "@test/records";
import {
  launchDevice,
  launchGuestDevice,
  launchSignedInDevice,
  syncDevices,
  type TestDevice,
} from "@test/testDevice";
import { createTestServices } from "@test/testServices";

import { deleteAccount } from "../accountManagement";
import { selectIsSessionExpired, selectOwnerId, selectUser } from "../accountSlice";
import { signOut } from "../authentication";
import { saveComposition, writeCompositionDraft } from "../compositionEdits";
import { selectProgressByLesson } from "../lessonProgressSlice";
import { saveRun } from "../runs";
import { selectSettings, updateSettings } from "../settingsSlice";

const OTHER_EMAIL = "other@example.com";

function countServerSessions({ services }: TestDevice, email = TEST_EMAIL) {
  return services.network.server.accounts.get(email)?.sessions.size;
}

async function dumpDatabase({ services: { sqlDriver } }: TestDevice): Promise<string> {
  const tables = await sqlDriver.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => sqlDriver.query(`SELECT * FROM ${name}`, []))),
  );
}

/** Returns a signed-in device with one run that the server has not received. */
async function launchDeviceWithPendingRun() {
  const device = await launchSignedInDevice();
  await device.dispatch(saveRun(createTestRun()));
  return device;
}

describe("guest data", () => {
  test("merges with the account's progress at sign-in", async () => {
    const device = await launchSignedInDevice();
    await device.dispatch(saveRun(createTestRun({ accuracy: 72 })));
    await device.dispatch(signOut());
    await device.dispatch(saveRun(createTestRun({ accuracy: 90 })));

    await signInTestUser(device);
    await syncDevices(device);

    const tablet = await launchSignedInDevice(device);
    expect(tablet.select(selectProgressByLesson)["pulse-01"]).toMatchObject({
      bestAccuracy: 90,
      attempts: 2,
    });
  });

  test("is merged into the first account only", async () => {
    const device = await launchGuestDevice();
    await device.dispatch(saveRun(createTestRun()));
    await signInTestUser(device);
    await device.dispatch(signOut());

    await signInTestUser(device, OTHER_EMAIL);

    expect(await device.listSessions()).toEqual([]);
  });

  test("gives a new account its latency offset", async () => {
    const device = await launchGuestDevice();
    await device.dispatch(updateSettings({ latencyOffsetMs: 35 }));

    await signInTestUser(device);
    await syncDevices(device);

    expect(device.select(selectSettings).latencyOffsetMs).toBe(35);
  });

  test("stays with the guest when the merge cannot be committed", async () => {
    const device = await launchGuestDevice();
    await device.dispatch(saveRun(createTestRun()));
    device.services.sqlDriver.failStatements(/COMMIT/);
    await expect(signInTestUser(device)).rejects.toThrow();
    device.services.sqlDriver.failStatements(null);

    const restarted = await launchDevice(device.services);

    expect(restarted.select(selectUser)).toBeNull();
    expect(await restarted.listSessions()).toHaveLength(1);
  });
});

describe("sign-out", () => {
  test("revokes the token", async () => {
    const device = await launchSignedInDevice();

    await device.dispatch(signOut());
    await new Promise(setImmediate);

    expect(device.services.network.server.tokens.size).toBe(0);
    expect(await device.services.tokenStore.readSession()).toBeNull();
  });

  test("keeps unsynced changes for the next sign-in", async () => {
    const device = await launchDeviceWithPendingRun();
    await device.dispatch(signOut());

    await signInTestUser(device);
    await syncDevices(device);

    expect(countServerSessions(device)).toBe(1);
  });

  test("does not give unsynced changes to another account", async () => {
    const device = await launchDeviceWithPendingRun();
    await device.dispatch(signOut());

    await signInTestUser(device, OTHER_EMAIL);
    await syncDevices(device);

    expect(countServerSessions(device, OTHER_EMAIL)).toBe(0);
    expect(device.select(selectProgressByLesson)).toEqual({});
  });
});

test("a token that outlives a reinstall does not sign the user in", async () => {
  const { tokenStore, network } = (await launchSignedInDevice()).services;

  const reinstalled = await launchDevice({ ...createTestServices(), tokenStore, network });

  expect(reinstalled.select(selectUser)).toBeNull();
});

describe("a token revoked during a pass", () => {
  async function revokeTokenDuringPass() {
    const device = await launchDeviceWithPendingRun();
    const { network } = device.services;
    await device.dispatch(updateSettings({ latencyOffsetMs: 5 }));
    network.delayNextResponse(async () => network.server.tokens.clear());
    await expect(syncDevices(device)).rejects.toMatchObject({ kind: "unauthorized" });
    return device;
  }

  test("expires the session and keeps the local data, also after a restart", async () => {
    const device = await revokeTokenDuringPass();

    const restarted = await launchDevice(device.services);

    expect(restarted.select(selectIsSessionExpired)).toBe(true);
    expect(await restarted.listSessions()).toHaveLength(1);
  });

  test("delays the remaining pushes until the next sign-in", async () => {
    const device = await revokeTokenDuringPass();

    await signInTestUser(device);
    await syncDevices(device);

    expect(countServerSessions(device)).toBe(1);
  });
});

test("a late 401 for an old token does not expire a new sign-in", async () => {
  const device = await launchSignedInDevice();
  device.services.network.server.tokens.clear();
  device.services.network.delayNextResponse(() => signInTestUser(device));

  await expect(syncDevices(device)).rejects.toMatchObject({ kind: "unauthorized" });

  expect(device.select(selectIsSessionExpired)).toBe(false);
});

describe("account deletion", () => {
  test("leaves no row with the account's id on the device", async () => {
    const device = await launchDeviceWithPendingRun();
    const userId = device.select(selectOwnerId);
    await device.dispatch(saveComposition(createTestDraft()));
    await device.dispatch(writeCompositionDraft(createTestDraft()));

    await device.dispatch(deleteAccount());

    expect(await dumpDatabase(device)).not.toContain(userId);
  });

  test("is not undone by a pull that was in flight", async () => {
    const device = await launchSignedInDevice();
    device.services.network.delayNextResponse(() => device.dispatch(deleteAccount()));

    await expect(syncDevices(device)).rejects.toThrow("The owner changed");

    expect(await dumpDatabase(device)).not.toContain(TEST_EMAIL);
  });

  test("erases nothing while the server is unreachable", async () => {
    const device = await launchDeviceWithPendingRun();
    device.services.network.setOnline(false);

    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ kind: "unreachable" });

    expect(await device.listSessions()).toHaveLength(1);
  });
});

describe("an account deleted on another device", () => {
  async function deleteAccountElsewhere() {
    const device = await launchDeviceWithPendingRun();
    await (await launchSignedInDevice(device)).dispatch(deleteAccount());
    await expect(syncDevices(device)).rejects.toMatchObject({ kind: "unauthorized" });
    return device;
  }

  test("expires the session and keeps the local data", async () => {
    const device = await deleteAccountElsewhere();

    expect(device.select(selectIsSessionExpired)).toBe(true);
    expect(await device.listSessions()).toHaveLength(1);
  });

  test("uploads nothing to a recreated account with the same address", async () => {
    const device = await deleteAccountElsewhere();

    await signInTestUser(device);
    await syncDevices(device);

    expect(countServerSessions(device)).toBe(0);
  });
});
