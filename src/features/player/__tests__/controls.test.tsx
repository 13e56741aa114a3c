import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getNativeSlider } from "@test/getNativeSlider";
import type { TestServices } from "@test/testServices";
import { pressButton } from "@test/pressButton";

import { BAR_MS, BEAT_MS, listSavedSessions, renderPlayer } from "./renderPlayer";

const FIRST_BAR = { firstBar: 1, lastBar: 1 };

const toggleSwitch = (name: string) => fireEvent.press(screen.getByRole("switch", { name }));

async function tapLoopBars(...bars: number[]) {
  for (const bar of bars)
    await fireEvent.press(screen.getByRole("checkbox", { name: `Loop bar ${bar}` }));
}

function listSamples(services: TestServices) {
  return services.audio.scheduledSounds.map((sound) => sound.sample);
}

test("the tempo slider shows the resulting BPM", async () => {
  await renderPlayer();
  await fireEvent(getNativeSlider("Tempo"), "valueChange", 60);
  expect(screen.getByText("48 BPM")).toBeOnTheScreen();
});

test("changing the tempo during a run restarts it", async () => {
  const { startRun, advanceTime } = await renderPlayer({ window: "tablet", hasKit: true });
  await startRun(2 * BAR_MS);
  await fireEvent(getNativeSlider("Tempo"), "valueChange", 60);
  await advanceTime(BEAT_MS);
  expect(screen.getByLabelText("Count-in beat 1")).toBeOnTheScreen();
  expect(screen.getByText("Bar 1 of 8")).toBeOnTheScreen();
});

describe("loop", () => {
  test.each([
    [[3], "Repeats bar 3"],
    [[5, 3], "Repeats bars 3–5"],
    [[3, 5, 7], "Repeats bar 7"],
    [[3, 3], "Off · drag across bars"],
  ])("tapping bars %j gives “%s”", async (bars, expectedText) => {
    await renderPlayer();
    await tapLoopBars(...bars);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("Clear removes it", async () => {
    await renderPlayer({ drill: { loop: FIRST_BAR } });
    await pressButton("Clear loop");
    expect(screen.getByRole("checkbox", { name: "Loop bar 1" })).not.toBeChecked();
  });

  test("each repetition shows its score", async () => {
    const { services, startRun } = await renderPlayer({ hasKit: true, drill: { loop: FIRST_BAR } });
    services.scriptedKit.setPerformance({ omittedRatio: 0.25 });
    await startRun(2 * BAR_MS + BEAT_MS);
    expect(screen.getByLabelText("Pass 1: 75%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Pass 2: 75%")).toBeOnTheScreen();
  });
});

describe("Speed Builder", () => {
  test("starts at no more than 90%", async () => {
    await renderPlayer();
    await toggleSwitch("Speed Builder");
    expect(screen.getByLabelText("Starting tempo")).toHaveAccessibilityValue({
      min: 50,
      max: 90,
      now: 90,
    });
  });

  test("turning it off returns to full tempo", async () => {
    await renderPlayer();
    await toggleSwitch("Speed Builder");
    await toggleSwitch("Speed Builder");
    expect(screen.getByLabelText("Tempo")).toHaveAccessibilityValue({ now: 100 });
  });

  test("counts good passes toward the next tempo", async () => {
    const { advanceTime } = await renderPlayer({
      hasKit: true,
      drill: { loop: FIRST_BAR, tempoPct: 50, isSpeedBuilderOn: true },
    });
    await pressButton("Start");
    const halfTempoBarMs = 2 * BAR_MS;
    await advanceTime(2.5 * halfTempoBarMs);
    expect(screen.getByText("50% · 1 of 2 passes")).toBeOnTheScreen();
  });
});

describe("profile", () => {
  test("Standard grades a hit 40 ms after its note as late", async () => {
    const { services, startRun } = await renderPlayer({ hasKit: true });
    services.scriptedKit.setPerformance({ offsetMs: 40 });
    await fireEvent.press(screen.getByRole("radio", { name: "Standard" }));
    await startRun(100);
    expect(screen.getByText("Late 40 ms")).toBeOnTheScreen();
  });

  test("Expert opens the Paywall without Pro", async () => {
    const { getRouteName } = await renderPlayer();
    await fireEvent.press(screen.getByRole("radio", { name: "Expert, needs Pro" }));
    expect(getRouteName()).toBe("Paywall");
  });

  test("an Expert default plays as Standard without Pro", async () => {
    await renderPlayer({ settings: { defaultProfile: "expert" } });
    expect(screen.getByRole("radio", { name: "Standard" })).toBeChecked();
  });

  test("a run finishes on Expert although Pro lapses during it", async () => {
    const { services, store, startRun, advanceTime } = await renderPlayer({
      isPro: true,
      hasKit: true,
      drill: { profile: "expert" },
    });
    await startRun(BAR_MS);
    await act(async () => services.billing.expireSubscription());
    await advanceTime(8 * BAR_MS);
    expect(await listSavedSessions(store)).toMatchObject([
      { profile: "expert", counts: { perfect: 30 } },
    ]);
  });

  test("after a lapse, a change of options replaces Expert with Standard", async () => {
    const { services } = await renderPlayer({ isPro: true, drill: { profile: "expert" } });
    await act(async () => services.billing.expireSubscription());
    await tapLoopBars(1);
    expect(screen.getByRole("radio", { name: "Standard" })).toBeChecked();
  });
});

describe("sound", () => {
  test("with the metronome off, only the count-in clicks", async () => {
    const { services, startRun } = await renderPlayer();
    await toggleSwitch("Metronome");
    await startRun(BAR_MS);
    expect(listSamples(services)).toHaveLength(4);
  });

  test("guide drums play the lesson's notes", async () => {
    const { services, startRun } = await renderPlayer();
    await toggleSwitch("Guide drums");
    await startRun();
    expect(listSamples(services)).toContain("snare");
  });

  test("the count-in cycles through 1, 2 and 0 bars", async () => {
    await renderPlayer();
    await pressButton("Count-in: 1 bar");
    await pressButton("Count-in: 2 bars");
    expect(screen.getByRole("button", { name: "Count-in: 0 bars" })).toBeOnTheScreen();
  });

  test("the app plays a drum that is not practised, and its pad is removed", async () => {
    const { services, startRun } = await renderPlayer({ lessonId: "pulse-02" });
    await pressButton("Practice options");
    await toggleSwitch("Kick");
    await pressButton("Close");
    await startRun(BAR_MS);
    expect(listSamples(services)).toContain("kick");
    expect(listSamples(services)).not.toContain("snare");
    expect(screen.queryByLabelText("Kick pad")).toBeNull();
  });

  test("Listen plays the whole lesson and stays on the Player", async () => {
    const { services, advanceTime } = await renderPlayer();
    await pressButton("Listen");
    await advanceTime(9 * BAR_MS);
    expect(listSamples(services).filter((sample) => sample === "snare")).toHaveLength(30);
    expect(screen.getByRole("button", { name: "Listen" })).toBeOnTheScreen();
  });

  test("Start ends Listen", async () => {
    const { services, startRun } = await renderPlayer();
    await pressButton("Listen");
    services.audio.scheduledSounds = [];
    await startRun(BAR_MS);
    expect(listSamples(services)).not.toContain("snare");
  });

  test("the drum key plays a drum", async () => {
    const { services } = await renderPlayer();
    await pressButton("Drum key");
    await pressButton(/Floor tom/);
    expect(services.audio.playedSamples).toEqual(["floorTom"]);
  });
});

test("a setting that cannot be stored is reverted with a message", async () => {
  const { services } = await renderPlayer();
  services.sqlDriver.failStatements(/INSERT|REPLACE/);
  await toggleSwitch("Guide drums");
  expect(await screen.findByText(/That setting couldn’t be saved/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Guide drums" })).not.toBeChecked(),
  );
});
