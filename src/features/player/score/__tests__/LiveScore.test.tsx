import { act, render, screen, within } from "@testing-library/react-native";
import { Profiler } from "react";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import type { BarRange, Pattern } from "@/domain/lesson/types";
import { ServicesContext } from "@/services/ServicesContext";
import { parsePattern } from "@test/patterns";
import { reportLayout } from "@test/renderApp";
import { setWindow } from "@test/setWindow";
import { startSimulatedRun } from "@test/simulatedRun";
import { createTestServices } from "@test/testServices";

import { LiveScore } from "../LiveScore";

const PATTERN = parsePattern("snare | x x x x |\n\n".repeat(8));
const BEAT_MS = 480;
const BAR_MS = 4 * BEAT_MS;
const FRAME_MS = 16;
const LABEL_DELAY_MS = 50;

type Setup = { pattern?: Pattern; isTablet?: boolean; loop?: BarRange };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders a run that has just reached its first note. */
async function renderScore({ pattern = PATTERN, isTablet, loop }: Setup = {}) {
  const { run, clock, advanceTo, playHits } = startSimulatedRun(pattern, { options: { loop } });
  const onRender = jest.fn();
  const onLoopChange = jest.fn();
  advanceTo(0);
  await setWindow(isTablet ? "tablet" : "portrait");
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={{ ...createTestServices(), clock }}>
        <Profiler id="score" onRender={onRender}>
          <LiveScore lesson={pattern} run={run} loop={loop} onLoopChange={onLoopChange} />
        </Profiler>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await reportLayout(isTablet ? 1146 : 356, 320);

  /** Advances animation frames alone, as when the JavaScript thread is blocked. */
  const advanceFrames = (durationMs: number) =>
    act(async () => jest.advanceTimersByTime(durationMs));

  async function advanceTime(durationMs: number) {
    await advanceFrames(durationMs);
    await act(async () => clock.advanceBy(durationMs));
  }

  await advanceTime(2 * FRAME_MS);
  return { run, playHits, advanceTime, advanceFrames, onRender, onLoopChange };
}

function getCursorX(): number {
  // TypeScript resolves the declaration of Reanimated's web stub, which returns void.
  const getStyle = getAnimatedStyle as (view: unknown) => unknown;
  const style = getStyle(screen.getByTestId("cursor")) as { transform: [{ translateX: number }] };
  return style.transform[0].translateX;
}

function listBarLabels(): string[] {
  return screen.getAllByRole("img").map(({ props }) => props["aria-label"]);
}

test("the moving cursor causes no React render", async () => {
  const pattern = parsePattern("snare | . . . x |");
  const { advanceTime, onRender } = await renderScore({ pattern });
  const startX = getCursorX();
  onRender.mockClear();

  await advanceTime(3 * BEAT_MS);

  expect(getCursorX()).toBeGreaterThan(startX + 150);
  expect(onRender).not.toHaveBeenCalled();
});

test("the cursor covers the same distance in each beat", async () => {
  const { advanceTime } = await renderScore();
  const startX = getCursorX();
  await advanceTime(BEAT_MS);
  const beatDistance = getCursorX() - startX;

  await advanceTime(2 * BEAT_MS);

  expect(getCursorX()).toBeCloseTo(startX + 3 * beatDistance);
});

test("the cursor enters the next bar while the JavaScript thread is blocked", async () => {
  const { advanceFrames } = await renderScore({ isTablet: true });
  const startX = getCursorX();
  await advanceFrames(BEAT_MS);
  const beatDistance = getCursorX() - startX;

  await advanceFrames(BAR_MS);

  expect(getCursorX()).toBeCloseTo(startX + 5 * beatDistance);
});

test("a hit's grade shows at once", async () => {
  const { playHits } = await renderScore();

  await act(async () => playHits([{ voice: "snare", timeMs: 60 }]));

  expect(within(screen.getByLabelText(/^Bar 1/)).getByTestId("late-filled")).toBeOnTheScreen();
});

test("a bar's label states a hit's grade", async () => {
  const { playHits, advanceTime } = await renderScore();

  await act(async () => playHits([{ voice: "snare", timeMs: 60 }]));
  await advanceTime(LABEL_DELAY_MS);

  expect(listBarLabels()).toEqual(["Bar 1: Snare late", "Bar 2: Snare"]);
});

test("after a barline, a phone shows the graded previous bar and the next bar", async () => {
  const { advanceTime } = await renderScore();

  await advanceTime(BAR_MS + 50);

  expect(listBarLabels()).toEqual([
    "Bar 1: Snare missed, Snare missed, Snare missed, Snare missed",
    "Bar 2: Snare",
    "Bar 3: Snare",
  ]);
});

test("a one-bar loop previews its next repetition without grades", async () => {
  const { playHits, advanceTime } = await renderScore({ loop: { firstBar: 3, lastBar: 3 } });

  await act(async () => playHits([{ voice: "snare", timeMs: 60 }]));
  await advanceTime(LABEL_DELAY_MS);

  expect(listBarLabels()).toEqual(["Bar 3: Snare late", "Bar 3: Snare"]);
});

test("a one-bar loop shows the previous repetition apart from the current one", async () => {
  const { playHits, advanceTime } = await renderScore({ loop: { firstBar: 3, lastBar: 3 } });

  await act(async () => playHits([{ voice: "snare", timeMs: BAR_MS + 60 }]));
  await advanceTime(LABEL_DELAY_MS);

  expect(listBarLabels()).toEqual([
    "Bar 3: Snare missed, Snare missed, Snare missed, Snare missed",
    "Bar 3: Snare late",
    "Bar 3: Snare",
  ]);
});

test("a barline causes no render while its downbeat is due", async () => {
  const pattern = parsePattern("snare | . x . . |\n\n".repeat(2));
  const { advanceTime, onRender } = await renderScore({ pattern });
  await advanceTime(BAR_MS - 4 * FRAME_MS);
  onRender.mockClear();

  await advanceTime(5 * FRAME_MS);

  expect(onRender).not.toHaveBeenCalled();
});

test.each([35, 95])("on a loop, a downbeat hit %i ms early shows at once", async (earlyMs) => {
  const { playHits } = await renderScore({ loop: { firstBar: 1, lastBar: 4 } });

  await act(async () => playHits([{ voice: "snare", timeMs: BAR_MS - earlyMs }]));

  expect(within(screen.getByLabelText(/^Bar 2/)).getByTestId("early-filled")).toBeOnTheScreen();
});

test("a rotation keeps the bar and its grades", async () => {
  const { playHits, advanceTime } = await renderScore();
  await act(async () => playHits([{ voice: "snare", timeMs: 2 * BAR_MS + 60 }]));
  await advanceTime(LABEL_DELAY_MS);
  const labels = listBarLabels();

  await reportLayout(740, 270);

  expect(labels).toContain("Bar 3: Snare late");
  expect(listBarLabels()).toEqual(labels);
});

test("a pause removes the cursor", async () => {
  const { run } = await renderScore();

  await act(async () => run.pause("user"));

  expect(screen.queryByTestId("cursor")).toBeNull();
});

test("dragging across the staff of a tablet loops those bars", async () => {
  const { onLoopChange } = await renderScore({ isTablet: true });
  const fromBar6ToBar3 = [
    { state: State.BEGAN, x: 450, y: 240 },
    { state: State.ACTIVE, x: 700, y: 60 },
  ];

  await act(async () => fireGestureHandler(getByGestureTestId("staff-loop-drag"), fromBar6ToBar3));

  expect(onLoopChange.mock.calls).toEqual([[{ firstBar: 3, lastBar: 6 }]]);
});
