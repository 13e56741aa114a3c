import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Settings } from "@/domain/settings/settings";
import { selectSettings, updateSettings } from "@/store/settingsSlice";
import { getNativeSlider } from "@test/getNativeSlider";
import { renderApp } from "@test/renderApp";
import { launchDevice } from "@test/testDevice";

afterEach(() => jest.useRealTimers());

async function renderSettings(settings: Partial<Settings> = {}, { isPro = false } = {}) {
  const app = await renderApp({
    isPro,
    prepareStore: (store) => store.dispatch(updateSettings(settings)),
  });
  await app.openScreen("Settings");
  const readStoredSettings = async () => (await launchDevice(app.services)).select(selectSettings);
  return { ...app, readStoredSettings };
}

function pressControl(role: string, name: string | RegExp) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

test.each([
  ["radio", "Standard", { defaultProfile: "standard" }],
  ["radio", "Cowbell", { metronomeSound: "cowbell" }],
  ["radio", "Dark", { appearance: "dark" }],
  ["switch", "Haptics", { isHapticsOn: false }],
  ["switch", "Hands-free control", { isHandsFreeOn: false }],
  ["button", "Decrease latency offset", { latencyOffsetMs: -1 }],
])("the %s %j stores %j", async (role, name, expected) => {
  const app = await renderSettings();
  await pressControl(role, name);
  expect(await app.readStoredSettings()).toMatchObject(expected);
});

test.each([
  ["Drum kit", "KitConnect"],
  ["Saved kits", "SavedKits"],
  ["Calibration", "Calibration"],
  ["Terms of use", "Terms"],
  ["Privacy policy", "Privacy"],
])("the row %j opens %s", async (title, routeName) => {
  const app = await renderSettings();
  await fireEvent.press(screen.getByText(title));
  expect(app.getRouteName()).toBe(routeName);
});

test("a change that cannot be stored is reverted and reported", async () => {
  const { services } = await renderSettings();
  services.sqlDriver.failStatements(/INTO key_values/);
  await pressControl("switch", "Haptics");
  expect(screen.getByRole("switch", { name: "Haptics" })).toBeChecked();
  expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
});

test("Licences shows the samples' notice", async () => {
  await renderSettings();
  await fireEvent.press(screen.getByText("Licences"));
  await fireEvent.press(screen.getByText("MuseScore General HQ"));
  expect(screen.getByText(/Copyright © 2018-2021 S\. Christian Collins/)).toBeOnTheScreen();
});

describe("latency offset", () => {
  test("is -100 ms after a drag to the start of the slider", async () => {
    const app = await renderSettings();
    await fireEvent(getNativeSlider("Latency offset"), "slidingComplete", 0);
    expect(await app.readStoredSettings()).toMatchObject({ latencyOffsetMs: -100 });
  });

  test("is stored when the slider moves without a drag", async () => {
    jest.useFakeTimers();
    const { store } = await renderSettings();
    await fireEvent(getNativeSlider("Latency offset"), "valueChange", 0);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(selectSettings(store.getState()).latencyOffsetMs).toBe(-100);
  });

  test.each([
    [100, "Increase latency offset"],
    [-100, "Decrease latency offset"],
  ])("stops at %i ms", async (latencyOffsetMs, name) => {
    await renderSettings({ latencyOffsetMs });
    expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});

describe("the Expert profile", () => {
  test("opens the Paywall without Pro, and is not stored", async () => {
    const app = await renderSettings();
    await pressControl("radio", "Expert, needs Pro");
    expect(app.getRouteName()).toBe("Paywall");
    expect(await app.readStoredSettings()).toMatchObject({ defaultProfile: "easy" });
  });

  test("can be selected with Pro", async () => {
    await renderSettings({}, { isPro: true });
    await pressControl("radio", "Expert");
    expect(screen.getByText("Perfect is within 18 ms")).toBeOnTheScreen();
  });

  test("shows as Standard once Pro has lapsed", async () => {
    await renderSettings({ defaultProfile: "expert" });
    expect(screen.getByRole("radio", { name: "Standard" })).toBeChecked();
  });
});

describe("metronome preview", () => {
  test("plays one bar of the selected sound", async () => {
    const { services } = await renderSettings();
    await pressControl("radio", "Cowbell");
    await act(async () => services.clock.advanceBy(5000));
    expect(services.audio.scheduledSounds.map(({ sample }) => sample)).toEqual(
      Array(4).fill("cowbell"),
    );
  });

  test("reports an audio failure", async () => {
    const { services } = await renderSettings();
    services.audio.isStartFailing = true;
    await pressControl("button", "Preview metronome");
    expect(screen.getByText(/The sound couldn’t start/)).toBeOnTheScreen();
  });
});
