import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { FAKE_ROUTES } from "@dev/audioRoute/fakeAudioRoute";
import { startApp } from "@/app/startApp";
import type { TestServices } from "@test/testServices";
import { pressButton } from "@test/pressButton";

import { BAR_MS, BEAT_MS, LEAD_IN_MS, listSavedSessions, renderPlayer } from "./renderPlayer";

/** Six notes into lesson 1. */
const MIDDLE_OF_BAR_2_MS = BAR_MS + 1.5 * BEAT_MS;
const WHOLE_LESSON_MS = 9 * BAR_MS;

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

async function renderRunInBar2() {
  const player = await renderPlayer({ hasKit: true });
  await player.startRun(MIDDLE_OF_BAR_2_MS);
  return player;
}

const INTERRUPTIONS: [string, (services: TestServices) => void, RegExp][] = [
  ["a call", ({ audio }) => audio.emitInterruption(), /a call or another app/],
  [
    "a change of audio route",
    ({ audioRoute }) => audioRoute.setRoute(FAKE_ROUTES.bluetooth),
    /moved to another device/,
  ],
  ["a disconnection", ({ scriptedKit }) => scriptedKit.unplug(), /TD-17 disconnected/],
  [
    "a flood of 5,000 MIDI notes",
    ({ scriptedKit }) => {
      for (let noteIndex = 0; noteIndex < 5000; noteIndex++) scriptedKit.hitDrum("snare");
    },
    /more notes than anyone could play/,
  ],
  [
    "leaving the app",
    () =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener("inactive")),
    /while you were away/,
  ],
];

describe.each(INTERRUPTIONS)("%s", (_name, interruptRun, expectedMessage) => {
  test("pauses the run and says why", async () => {
    const { services, advanceTime } = await renderRunInBar2();
    await act(async () => interruptRun(services));
    services.audio.scheduledSounds = [];
    await advanceTime(BAR_MS);
    expect(services.audio.scheduledSounds).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("stores the completed bars, which the next launch recovers", async () => {
    const { services } = await renderRunInBar2();
    await act(async () => interruptRun(services));
    expect(await listSavedSessions(await startApp(services))).toMatchObject([
      { counts: { perfect: 4 } },
    ]);
  });
});

test("a kit that is lost during a pause offers Reconnect", async () => {
  const { services } = await renderRunInBar2();
  await pressButton("Pause");
  await act(async () => services.scriptedKit.unplug());
  expect(screen.getByRole("button", { name: "Reconnect" })).toBeOnTheScreen();
});

test("choosing the pads in Kit Connect during a pause returns to Resume", async () => {
  await renderRunInBar2();
  await pressButton("Pause");
  await pressButton("TD-17 connected");
  await pressButton(/Use on-screen pads/);
  expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
});

test("a finished run is committed by the time Results shows", async () => {
  const { store, startRun, getRouteName } = await renderPlayer({ hasKit: true });
  await startRun(WHOLE_LESSON_MS);
  await waitFor(() => expect(getRouteName()).toBe("Results"));
  expect(store.getState().lessonProgress["pulse-01"]).toMatchObject({ state: "passed" });
});

test("a paused and resumed run is one session with every note counted once", async () => {
  const { store, advanceTime } = await renderRunInBar2();
  await pressButton("Pause");
  await pressButton("Resume");
  await advanceTime(LEAD_IN_MS + WHOLE_LESSON_MS);
  expect(await listSavedSessions(store)).toMatchObject([{ counts: { perfect: 30, extra: 0 } }]);
});

test("Stop opens Results for the notes that were reached", async () => {
  const { getRouteParams } = await renderRunInBar2();
  await pressButton("Pause");
  await pressButton("Stop and see results");
  await waitFor(() =>
    expect(getRouteParams()).toMatchObject({ result: { counts: { perfect: 6, missed: 0 } } }),
  );
});

test("Stop during the count-in returns to Start", async () => {
  await renderPlayer();
  await pressButton("Start");
  await pressButton("Pause");
  await pressButton("Stop and see results");
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("Restart saves the abandoned attempt", async () => {
  const { store } = await renderRunInBar2();
  await pressButton("Pause");
  await pressButton("Restart");
  expect(screen.getByText("Bar 1 of 8 · 80 BPM")).toBeOnTheScreen();
  expect(await listSavedSessions(store)).toHaveLength(1);
});

test("going back mid-run saves the session", async () => {
  const { store, getRouteName } = await renderRunInBar2();
  await pressButton("Close lesson");
  await waitFor(() => expect(getRouteName()).toBe("Home"));
  expect(await listSavedSessions(store)).toMatchObject([{ counts: { perfect: 6 } }]);
});

test("going back mid-run stops the click", async () => {
  const { services, advanceTime } = await renderRunInBar2();
  await pressButton("Close lesson");
  services.audio.scheduledSounds = [];
  await advanceTime(BAR_MS);
  expect(services.audio.scheduledSounds).toEqual([]);
});

test("a run without a hit reaches Results and is not saved", async () => {
  const { store, startRun, getRouteName } = await renderPlayer();
  await startRun(WHOLE_LESSON_MS);
  await waitFor(() => expect(getRouteName()).toBe("Results"));
  expect(await listSavedSessions(store)).toEqual([]);
});

describe("when saving fails", () => {
  async function renderFailedSave() {
    const player = await renderPlayer({ hasKit: true });
    player.services.sqlDriver.failStatements(/INSERT|REPLACE/);
    await player.startRun(WHOLE_LESSON_MS);
    await screen.findByText("This run isn’t saved yet");
    return player;
  }

  test("Results does not open", async () => {
    const { getRouteName } = await renderFailedSave();
    expect(getRouteName()).toBe("Player");
  });

  test("a retry saves the run and opens Results", async () => {
    const { services, store, getRouteName } = await renderFailedSave();
    services.sqlDriver.failStatements(null);
    await pressButton("Try again");
    await waitFor(() => expect(getRouteName()).toBe("Results"));
    expect(await listSavedSessions(store)).toHaveLength(1);
  });

  test("the run is still saved on leaving after the message was dismissed", async () => {
    const { services, store } = await renderFailedSave();
    await pressButton("Close");
    services.sqlDriver.failStatements(null);
    await pressButton("Close lesson");
    expect(await listSavedSessions(store)).toHaveLength(1);
  });

  test("the user can leave without saving", async () => {
    const { getRouteName } = await renderFailedSave();
    await pressButton("Leave without saving");
    await waitFor(() => expect(getRouteName()).toBe("Home"));
  });

  test("a failed checkpoint is reported while paused", async () => {
    const { services } = await renderRunInBar2();
    services.sqlDriver.failStatements(/INSERT|REPLACE/);
    await pressButton("Pause");
    expect(await screen.findByText("Your practice isn’t saved yet")).toBeOnTheScreen();
  });
});
