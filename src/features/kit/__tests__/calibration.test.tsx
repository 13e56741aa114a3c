import { act, fireEvent, screen } from "@testing-library/react-native";

import { START_DELAY_MS } from "@/domain/run/scheduler";
import { selectSettings, updateSettings } from "@/store/settingsSlice";
import { FAKE_ROUTES } from "@dev/audioRoute/fakeAudioRoute";
import { pressButton } from "@test/pressButton";
import { reportLayout } from "@test/renderApp";

import { renderKitApp } from "./renderKitApp";

const BEAT_MS = 750;
/** Four lead-in clicks and 16 measured ones. */
const CLICK_COUNT = 20;

async function openCalibration(input: "kit" | "pads" = "kit") {
  const app = await renderKitApp(input === "kit" ? {} : undefined);
  await app.openScreen("Calibration");
  const { clock } = app.services;

  const hitSnare = () =>
    input === "kit"
      ? app.controlKit((kit) => kit.hitDrum("snare"))
      : fireEvent(screen.getByLabelText("Snare pad"), "accessibilityAction");

  /** Plays one attempt, with `offsetsMs` repeated over its clicks. */
  async function playAttempt(...offsetsMs: number[]) {
    await pressButton("Calibrate");
    await reportLayout();
    const firstClickMs = clock.getTimeMs() + START_DELAY_MS;
    for (let index = 0; index < CLICK_COUNT; index++) {
      clock.advanceTo(firstClickMs + index * BEAT_MS + (offsetsMs[index % offsetsMs.length] ?? 0));
      await hitSnare();
    }
  }

  async function saveAndReopen() {
    await pressButton("Save");
    await screen.findByText("Ready to play?");
    await app.openScreen("Calibration");
  }

  return { ...app, playAttempt, saveAndReopen };
}

test.each(["kit", "pads"] as const)("the delay of the %s is measured and saved", async (input) => {
  const { playAttempt, saveAndReopen } = await openCalibration(input);

  await playAttempt(200, 220);
  await saveAndReopen();

  expect(screen.getByText("Calibrated: 210 ms")).toBeOnTheScreen();
});

test("a measurement changes nothing until it is saved", async () => {
  const { playAttempt } = await openCalibration();

  await playAttempt(40);

  expect(screen.getByLabelText("40 ms")).toBeOnTheScreen();
  expect(screen.getByText("Not calibrated yet")).toBeOnTheScreen();
});

test("the click stops when the attempt is complete", async () => {
  const { playAttempt, services } = await openCalibration();

  await playAttempt(40);
  services.clock.advanceBy(4 * BEAT_MS);

  expect(services.audio.scheduledSounds).toHaveLength(CLICK_COUNT);
});

test("a scattered attempt cannot be saved", async () => {
  const { playAttempt } = await openCalibration();

  await playAttempt(0, 100, 200, 300);

  expect(screen.getByText("Too uneven to measure")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("each audio route has its own calibration", async () => {
  const { playAttempt, saveAndReopen, services } = await openCalibration();
  await playAttempt(40);
  await saveAndReopen();

  await act(async () => services.audioRoute.setRoute(FAKE_ROUTES.bluetooth));
  expect(screen.getByText("Not calibrated yet")).toBeOnTheScreen();

  await act(async () => services.audioRoute.setRoute(FAKE_ROUTES.speaker));
  expect(screen.getByText("Calibrated: 40 ms")).toBeOnTheScreen();
});

test("the kit's calibration does not apply to the pads", async () => {
  const { playAttempt, saveAndReopen, controlKit } = await openCalibration();
  await playAttempt(40);
  await saveAndReopen();

  await controlKit((kit) => kit.unplug());

  expect(screen.getByText("Not calibrated yet")).toBeOnTheScreen();
});

describe("with a manual latency offset", () => {
  async function measureWithOffset() {
    const { store, playAttempt, saveAndReopen } = await openCalibration();
    await act(() => store.dispatch(updateSettings({ latencyOffsetMs: 25 })));
    await playAttempt(40);
    return { saveAndReopen, getOffsetMs: () => selectSettings(store.getState()).latencyOffsetMs };
  }

  test("saving resets it", async () => {
    const { saveAndReopen, getOffsetMs } = await measureWithOffset();

    await saveAndReopen();

    expect(getOffsetMs()).toBe(0);
  });

  test("the user can keep it", async () => {
    const { saveAndReopen, getOffsetMs } = await measureWithOffset();

    await fireEvent.press(screen.getByRole("switch", { name: "Reset my latency offset" }));
    await saveAndReopen();

    expect(getOffsetMs()).toBe(25);
  });
});

test("a failed save keeps the measurement on screen", async () => {
  const { playAttempt, services } = await openCalibration();
  await playAttempt(40);
  services.sqlDriver.failStatements(/key_values/);

  await pressButton("Save");

  expect(await screen.findByText("Couldn’t save the calibration")).toBeOnTheScreen();
  expect(screen.getByLabelText("40 ms")).toBeOnTheScreen();
});

test("the test click sounds without starting an attempt", async () => {
  const { services } = await openCalibration();

  await pressButton(/Play a test click/);

  expect(services.audio.scheduledSounds).toMatchObject([{ sample: "woodblockHigh" }]);
  expect(screen.getByText("Measure your sound delay")).toBeOnTheScreen();
});

test("an audio interruption ends the attempt with a message", async () => {
  const { services } = await openCalibration();
  await pressButton("Calibrate");

  await act(async () => services.audio.emitInterruption());

  expect(screen.getByText("The click was interrupted")).toBeOnTheScreen();
});

test("audio that fails to start is reported", async () => {
  const { services } = await openCalibration();
  services.audio.isStartFailing = true;

  await pressButton("Calibrate");

  expect(await screen.findByText("The sound couldn’t start")).toBeOnTheScreen();
});
