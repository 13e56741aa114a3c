import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { ScanFailure } from "@/services/midi/midiInput";
import { pressButton } from "@test/pressButton";

import { renderKitApp } from "./renderKitApp";

async function openKitConnect() {
  const app = await renderKitApp();
  await pressButton(/No kit · Connect/);
  return app;
}

async function scanWithFailure(failure: ScanFailure) {
  const { controlKit } = await openKitConnect();
  await controlKit((kit) => kit.setScanFailure(failure));
  await pressButton("Scan");
}

test("without a kit, choosing the pads changes the Home chip", async () => {
  await openKitConnect();
  expect(screen.getByText("No kit found — use on-screen pads")).toBeOnTheScreen();

  await pressButton("Use on-screen pads");

  expect(await screen.findByRole("button", { name: /^Pads/ })).toBeOnTheScreen();
});

test("a USB kit is listed as soon as it is plugged in, and picking it starts the drum check", async () => {
  const { controlKit } = await openKitConnect();

  await controlKit((kit) => kit.plugIn());
  await pressButton(/TD-17/);

  expect(await screen.findByText("Play your kick")).toBeOnTheScreen();
});

test("Scan looks for a Bluetooth kit and lists it", async () => {
  const { controlKit } = await openKitConnect();

  await pressButton("Scan");
  expect(screen.getByText("Looking for your kit…")).toBeOnTheScreen();
  await controlKit((kit) => kit.plugIn({ name: "DTX-PRO", transport: "bluetooth" }));

  expect(screen.getByText("Bluetooth · Yamaha layout")).toBeOnTheScreen();
});

test.each<[ScanFailure, string]>([
  ["bluetoothOff", "Bluetooth is off"],
  ["locationOff", "Location is off"],
  ["unsupported", "No Bluetooth MIDI on this device"],
  ["scanFailed", "The scan didn’t start"],
])("the scan failure %s is explained", async (failure, expectedTitle) => {
  await scanWithFailure(failure);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test("a denied permission links to system settings", async () => {
  await scanWithFailure("permissionDenied");

  await pressButton("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a failed connection can be retried", async () => {
  const { controlKit } = await openKitConnect();
  await controlKit((kit) => kit.plugIn());
  await controlKit((kit) => kit.setConnectionFailing(true));
  await pressButton(/TD-17/);
  await screen.findByText("Couldn’t connect to TD-17");

  await controlKit((kit) => kit.setConnectionFailing(false));
  await pressButton("Try again");

  expect(await screen.findByText("Connected over USB")).toBeOnTheScreen();
});

test("a kit with an unknown name gets the layout of the brand that the user picks", async () => {
  const { controlKit, getProfiles } = await openKitConnect();
  await controlKit((kit) => kit.plugIn({ name: "Uno" }));
  await pressButton(/Uno/);

  await pressButton(/Yamaha/);

  expect(getProfiles()).toMatchObject([{ name: "Uno", noteMap: { 52: "ride" } }]);
});

test("choosing the pads disconnects a connected kit", async () => {
  const { services } = await renderKitApp({});
  await pressButton("Connected · TD-17");

  await pressButton(/Use on-screen pads/);

  await screen.findByRole("button", { name: /^Pads/ });
  expect(services.kit.getState().link.status).toBe("idle");
});

test.each(["usb", "bluetooth"] as const)(
  "the last %s kit reconnects at launch",
  async (transport) => {
    const { restartApp } = await renderKitApp({ transport });

    await restartApp();

    expect(await screen.findByText("Connected · TD-17")).toBeOnTheScreen();
  },
);
