import {
  launchDevice,
  launchGuestDevice,
  launchSignedInDevice,
  syncDevices,
} from "@test/testDevice";

import { signOut } from "../authentication";
import { selectSettings, updateSettings } from "../settingsSlice";

test("a guest's settings survive a restart", async () => {
  const device = await launchGuestDevice();
  await device.dispatch(updateSettings({ appearance: "dark", latencyOffsetMs: -20 }));

  const restarted = await launchDevice(device.services);

  expect(restarted.select(selectSettings)).toMatchObject({
    appearance: "dark",
    latencyOffsetMs: -20,
  });
});

test("a setting that cannot be stored is reverted", async () => {
  const device = await launchGuestDevice();
  device.services.sqlDriver.failStatements(/REPLACE/);

  await expect(device.dispatch(updateSettings({ appearance: "dark" }))).rejects.toThrow();

  expect(device.select(selectSettings).appearance).toBe("system");
});

test("signing out keeps the device's settings and drops the account's", async () => {
  const device = await launchSignedInDevice();
  await device.dispatch(updateSettings({ appearance: "dark", latencyOffsetMs: -20 }));

  await device.dispatch(signOut());

  expect(device.select(selectSettings)).toMatchObject({ appearance: "dark", latencyOffsetMs: 0 });
});

test("two devices that change different account settings keep both changes", async () => {
  const phone = await launchSignedInDevice();
  const tablet = await launchSignedInDevice(phone);
  await phone.dispatch(updateSettings({ latencyOffsetMs: 15 }));
  await tablet.dispatch(updateSettings({ defaultProfile: "standard" }));

  await syncDevices(phone, tablet, phone);

  expect(phone.select(selectSettings)).toMatchObject({
    latencyOffsetMs: 15,
    defaultProfile: "standard",
  });
});

test("a pull does not overwrite a setting that is still queued", async () => {
  const device = await launchSignedInDevice();
  await device.dispatch(updateSettings({ latencyOffsetMs: 15 }));
  device.services.network.stubResponse({ path: "/v1/me", status: 500 });

  await expect(syncDevices(device)).rejects.toThrow();

  expect(device.select(selectSettings).latencyOffsetMs).toBe(15);
});
