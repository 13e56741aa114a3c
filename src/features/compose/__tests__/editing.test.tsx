import { act, fireEvent, screen } from "@testing-library/react-native";

import { START_DELAY_MS } from "@/domain/run/scheduler";
import { pressButton } from "@test/pressButton";

import { getCell, pressRadio, renderCompose } from "./renderCompose";

const SNARE = "Snare, bar 1, count 4";

describe("cells", () => {
  test("a tap cycles through normal, accent and off", async () => {
    await renderCompose();

    for (const state of ["on", "accent", "off"]) {
      await fireEvent.press(getCell(SNARE));
      expect(getCell(SNARE)).toHaveAccessibleName(`${SNARE}: ${state}`);
    }
  });

  test("a tap sounds the drum, unless it removes the note", async () => {
    const { services } = await renderCompose();

    for (let tapCount = 0; tapCount < 3; tapCount++) await fireEvent.press(getCell(SNARE));

    expect(services.audio.playedSamples).toEqual(["snare", "snare"]);
  });

  test("a long press picks another voice of the row", async () => {
    await renderCompose();

    await fireEvent(getCell(SNARE), "longPress");
    await pressRadio("Cross-stick");

    expect(getCell(SNARE)).toHaveAccessibleName(`${SNARE}: Cross-stick`);
  });

  test("an accessibility action picks the ride bell", async () => {
    await renderCompose();
    const event = { nativeEvent: { actionName: "rideBell" } };

    await fireEvent(getCell("Ride, bar 1, count 1"), "accessibilityAction", event);

    expect(screen.getByLabelText("Ride, bar 1, count 1: Ride bell")).toBeOnTheScreen();
  });

  test("the staff shows an edit", async () => {
    await renderCompose({ draft: {} });

    await fireEvent.press(getCell("Crash, bar 1, count 1"));

    expect(screen.getByLabelText("Bar 1: Kick, Snare, Crash")).toBeOnTheScreen();
  });

  test("undo and redo reverse an edit", async () => {
    await renderCompose();
    await fireEvent.press(getCell(SNARE));

    await pressButton("Undo");
    expect(getCell(SNARE)).toHaveAccessibleName(/: off$/);

    await pressButton("Redo");
    expect(getCell(SNARE)).toHaveAccessibleName(/: on$/);
  });
});

describe("bars", () => {
  test("a copy to a new bar turns to its page", async () => {
    await renderCompose({ draft: {} });

    await pressButton("Copy or clear bar 1");
    await pressButton("Copy to a new bar");

    expect(getCell("Snare, bar 2, count 2")).toHaveAccessibleName(/: accent$/);
  });

  test("a bar can be cleared", async () => {
    await renderCompose({ draft: {} });

    await pressButton("Copy or clear bar 1");
    await pressButton("Clear this bar");

    expect(getCell("Kick, bar 1, count 1")).toHaveAccessibleName(/: off$/);
  });

  test("undoing the addition of the selected bar selects the last bar", async () => {
    await renderCompose({ draft: {} });
    await pressButton("Add a bar");

    await pressButton("Undo");

    expect(screen.getByRole("radio", { name: "Bar 1" })).toBeChecked();
  });

  test("a page of 32 steps shows two bars of sixteenths", async () => {
    await renderCompose({ draft: { bars: 4 } });

    await pressButton("Page size: 16 steps");
    await pressRadio("32 steps");
    await pressButton("Done");

    expect(screen.getAllByLabelText(/^Kick, bar/)).toHaveLength(32);
  });
});

describe("format", () => {
  const OFFBEAT_DRAFT = { cells: [{ step: 1, voice: "kick" as const, accent: false }] };

  test("a change that removes a note applies after a confirmation", async () => {
    await renderCompose({ draft: OFFBEAT_DRAFT });
    await pressButton("Note value: 16ths");

    await pressRadio("8ths");
    await pressButton("Remove 1 note");

    expect(screen.getByRole("radio", { name: "8ths" })).toBeChecked();
  });

  test("a cancelled change keeps the note", async () => {
    await renderCompose({ draft: OFFBEAT_DRAFT });
    await pressButton("Note value: 16ths");

    await pressRadio("8ths");
    await pressButton("Cancel");
    await pressButton("Done");

    expect(getCell("Kick, bar 1, count 1 e")).toHaveAccessibleName(/: on$/);
  });

  test("6/8 says why it has no triplets", async () => {
    await renderCompose({ draft: { timeSig: "6/8" } });

    await pressButton("Time signature: 6/8");

    expect(screen.getByRole("radio", { name: "Triplets" })).toBeDisabled();
    expect(screen.getByText(/each beat already divides into three/)).toBeOnTheScreen();
  });
});

describe("tempo", () => {
  test("a tempo out of range says the range", async () => {
    await renderCompose();
    await pressButton("Tempo: 90 BPM");

    await fireEvent.changeText(screen.getByLabelText("Beats per minute"), "300");
    await pressButton("Done");

    expect(screen.getByText("Choose a tempo from 40 to 240 BPM.")).toBeOnTheScreen();
  });

  test("tap tempo sets the tempo", async () => {
    const { services } = await renderCompose();
    await pressButton("Tempo: 90 BPM");

    await pressButton("Tap tempo");
    await act(async () => services.clock.advanceBy(500));
    await pressButton("Tap tempo");
    await pressButton("Done");

    expect(screen.getByText("120 BPM")).toBeOnTheScreen();
  });
});

describe("playback", () => {
  test("an edit sounds in the running loop, on the same grid", async () => {
    const { services } = await renderCompose({ draft: { bpm: 120 } });
    await pressButton("Play");
    await act(async () => services.clock.advanceBy(1000));

    await fireEvent.press(getCell("Crash, bar 1, count 4"));
    await act(async () => services.clock.advanceBy(1200));

    const sounds = services.audio.scheduledSounds.map(
      ({ sample, timeMs }) => `${sample} ${Math.round(timeMs - START_DELAY_MS)}`,
    );
    expect(sounds).toEqual(["kick 0", "snare 500", "crash 1500", "kick 2000"]);
  });

  test("the loop goes on when the bar being heard is removed", async () => {
    const { services } = await renderCompose({ draft: { bpm: 120 } });
    await pressButton("Add a bar");
    await pressButton("Play");
    await act(async () => services.clock.advanceBy(3000));

    await pressButton("Undo");
    await act(async () => services.clock.advanceBy(1200));

    expect(services.audio.scheduledSounds.at(-1)?.timeMs).toBeCloseTo(START_DELAY_MS + 4000);
  });

  test("an audio failure is shown, and a retry starts the loop", async () => {
    const { services } = await renderCompose({ draft: {} });
    services.audio.isStartFailing = true;
    await pressButton("Play");
    services.audio.isStartFailing = false;

    await pressButton("Try again");

    expect(screen.getByLabelText("Stop")).toBeOnTheScreen();
  });
});

describe("Practise", () => {
  test("opens the draft in the Player", async () => {
    const app = await renderCompose({ draft: {} });

    await pressButton("Practise");

    expect(app.getRouteParams()).toMatchObject({
      lesson: { title: "New groove", notes: [{ voice: "kick" }, { voice: "snare", tick: 480 }] },
    });
  });

  test("explains why an empty pattern cannot be practised", async () => {
    await renderCompose();

    await pressButton("Practise");

    expect(screen.getByText(/This groove has no notes/)).toBeOnTheScreen();
  });
});
