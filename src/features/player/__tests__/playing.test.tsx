import { act, screen } from "@testing-library/react-native";

import { reportLayout } from "@test/renderApp";
import { setWindow } from "@test/setWindow";
import { createTestServices } from "@test/testServices";
import { pressButton } from "@test/pressButton";

import { BAR_MS, BEAT_MS, LEAD_IN_MS, renderPlayer } from "./renderPlayer";

const queryButton = (name: string) => screen.queryByRole("button", { name });

describe("opening", () => {
  test("shows the introduction the first time", async () => {
    await renderPlayer({ isFirstOpening: true });
    expect(queryButton("Got it")).toBeOnTheScreen();
  });

  test("remembers that the introduction was read", async () => {
    const { store } = await renderPlayer({ isFirstOpening: true });
    await pressButton("Got it");
    expect(store.getState().onboarding.introducedLessonIds).toEqual(["pulse-01"]);
  });

  test("keeps a read introduction one tap away", async () => {
    await renderPlayer();
    expect(queryButton("Got it")).toBeNull();
    await pressButton("About this lesson");
    expect(queryButton("Got it")).toBeOnTheScreen();
  });

  test("starts a drill by itself at the drill's bar and tempo", async () => {
    await renderPlayer({
      isAutoStart: true,
      drill: { loop: { firstBar: 3, lastBar: 4 }, tempoPct: 70 },
    });
    expect(screen.getByText("Bar 3 of 8 · 56 BPM")).toBeOnTheScreen();
  });

  test("does not start by itself behind an unread introduction", async () => {
    const { services, advanceTime } = await renderPlayer({
      isAutoStart: true,
      isFirstOpening: true,
    });
    await advanceTime(BAR_MS);
    expect(services.audio.scheduledSounds).toEqual([]);
  });

  test("offers calibration for an uncalibrated input", async () => {
    const { getRouteName } = await renderPlayer();
    await pressButton(/Calibrate the pads/);
    expect(getRouteName()).toBe("Calibration");
  });
});

describe.each(["portrait", "landscape", "tablet"] as const)("in the %s layout", (window) => {
  test("a run without a kit has pads", async () => {
    const { startRun } = await renderPlayer({ window });
    await startRun();
    expect(queryButton("Snare pad")).toBeOnTheScreen();
  });

  test("a kit replaces the pads with the timing meter", async () => {
    const { services, startRun } = await renderPlayer({ window, hasKit: true });
    services.scriptedKit.setPerformance({ offsetMs: 70 });
    await startRun(100);
    expect(queryButton("Snare pad")).toBeNull();
    expect(screen.getByLabelText("Timing meter: 70 ms late")).toBeOnTheScreen();
  });

  test("a double tap on Start plays one count-in", async () => {
    const { services, advanceTime } = await renderPlayer({ window });
    const { onClick } = screen.getByRole("button", { name: "Start" }).props;
    await act(async () => [onClick(), onClick()]);
    await advanceTime(BEAT_MS / 2);
    expect(services.audio.scheduledSounds).toHaveLength(1);
  });
});

test("on a tablet, a run replaces the loop strip with the bar progress", async () => {
  const { startRun } = await renderPlayer({ window: "tablet", hasKit: true });
  expect(screen.queryByRole("progressbar", { name: "Bar" })).toBeNull();
  await startRun();
  expect(screen.queryByLabelText("Bars to loop")).toBeNull();
  expect(screen.getByRole("progressbar", { name: "Bar" })).toBeOnTheScreen();
});

test("on a tablet, the second tap of a double tap on Start does not pause", async () => {
  const { advanceTime } = await renderPlayer({ window: "tablet", hasKit: true });
  await pressButton("Start");
  await advanceTime(150);
  await pressButton("Pause");
  expect(queryButton("Resume")).toBeNull();
});

test("shows the beat of the count-in", async () => {
  const { advanceTime } = await renderPlayer();
  await pressButton("Start");
  await advanceTime(LEAD_IN_MS - BEAT_MS / 2);
  expect(screen.getByLabelText("Count-in beat 4")).toBeOnTheScreen();
});

test("shows the live accuracy, the streak and the last offset", async () => {
  const { services, startRun } = await renderPlayer({ hasKit: true });
  services.scriptedKit.setPerformance({ offsetMs: -80 });
  await startRun(2 * BEAT_MS);
  for (const text of ["50%", "3 in a row", "Early 80 ms", "Rushing"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("rotation keeps the run and its grades", async () => {
  const { startRun } = await renderPlayer({ hasKit: true });
  await startRun(BAR_MS + 1.5 * BEAT_MS);
  await setWindow("landscape");
  await reportLayout(750, 250);
  expect(screen.getByText("Bar 2 of 8 · 80 BPM")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bar 2: Snare perfect, Snare perfect")).toBeOnTheScreen();
});

describe("when the audio fails to start", () => {
  function renderWithFailingAudio() {
    const services = createTestServices();
    services.audio.isStartFailing = true;
    return renderPlayer({ services });
  }

  test("says so, and Start does not begin a silent run", async () => {
    await renderWithFailingAudio();
    await pressButton("Start");
    expect(screen.getByText("The sound couldn’t start")).toBeOnTheScreen();
    expect(queryButton("Pause")).toBeNull();
  });

  test("a successful retry removes the message", async () => {
    const { services } = await renderWithFailingAudio();
    services.audio.isStartFailing = false;
    await pressButton("Try again");
    expect(screen.queryByText("The sound couldn’t start")).toBeNull();
  });
});

describe("hands-free", () => {
  async function hitCrashTwice({
    services,
    advanceTime,
  }: Awaited<ReturnType<typeof renderPlayer>>) {
    await advanceTime(2000);
    await act(async () => services.scriptedKit.hitDrum("crash"));
    await advanceTime(300);
    await act(async () => services.scriptedKit.hitDrum("crash"));
    await advanceTime(1500);
  }

  test("two crash hits start the run", async () => {
    await hitCrashTwice(await renderPlayer({ hasKit: true }));
    expect(queryButton("Pause")).toBeOnTheScreen();
  });

  test("two crash hits resume at the paused bar", async () => {
    const player = await renderPlayer({ hasKit: true });
    await player.startRun(BAR_MS + BEAT_MS);
    await pressButton("Pause");
    await hitCrashTwice(player);
    expect(screen.getByText("Bar 2 of 8 · 80 BPM")).toBeOnTheScreen();
  });

  test("does nothing when it is turned off", async () => {
    await hitCrashTwice(await renderPlayer({ hasKit: true, settings: { isHandsFreeOn: false } }));
    expect(queryButton("Start")).toBeOnTheScreen();
  });
});
