import { act, fireEvent, screen } from "@testing-library/react-native";

import { getCourse, getLesson } from "@/content/catalog";
import { getRouteId } from "@/services/audioRoute/audioRoute";
import { saveCalibration } from "@/store/kitSlice";
import { listExactHits, playPattern } from "@test/simulatedRun";

import { openResults, QUARTERS, type ResultsOptions, RUSHED_BAR } from "./openResults";

const ROCK_BEAT = getLesson("pulse-05");

function getButton(name: string) {
  return screen.getByRole("button", { name });
}

// The list of repetitions renders on a timer, which would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a run without hits offers no worst bar to loop", async () => {
  await openResults({ performance: { omittedRatio: 1 } });

  expect(screen.getByText("Nothing played")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Loop worst bar" })).toBeNull();
});

describe("the score", () => {
  test("shows accuracy, stars and the count of each grade", async () => {
    await openResults({ performance: { omittedRatio: 0.2 } });

    expect(screen.getByRole("heading", { name: "Accuracy 80%" })).toBeOnTheScreen();
    for (const label of [
      "1 of 3 stars",
      "Perfect: 24",
      "Early: 0",
      "Late: 0",
      "Missed: 6",
      "Extra: 0",
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("marks a new best", async () => {
    await openResults({ passedLessonIds: [QUARTERS.id] });

    expect(screen.getByText("Passed on Standard · new best")).toBeOnTheScreen();
  });

  test("does not mark a repeat of the best as new", async () => {
    await openResults({ performance: { omittedRatio: 0.2 }, passedLessonIds: [QUARTERS.id] });

    expect(screen.getByText("Passed on Standard")).toBeOnTheScreen();
  });

  test.each<[RegExp, ResultsOptions]>([
    [/played at 60% tempo/, { setup: { options: { tempoPct: 60 } } }],
    [/score 70% or more/, { performance: { omittedRatio: 0.5 } }],
    [/stopped early/, { setup: { durationMs: 10_000 } }],
    [
      /looped part of it/,
      { setup: { options: { loop: { firstBar: 1, lastBar: 1 } }, durationMs: 10_000 } },
    ],
    [
      /app played some of the drums/,
      { lesson: ROCK_BEAT, setup: { options: { practisedVoices: ["kick"] } } },
    ],
  ])("says why a run did not pass: %s", async (reason, run) => {
    await openResults(run);

    expect(screen.getByText("Not passed on Standard")).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test("shows each drum's mean offset", async () => {
    await openResults({ lesson: ROCK_BEAT, performance: { offsetMsByVoice: { snare: 12 } } });

    expect(screen.getByRole("img", { name: /^Snare, 12 ms late/ })).toBeOnTheScreen();
  });
});

describe("Fix next", () => {
  test("names the drum, the figure and a steady drum to play with", async () => {
    await openResults({ lesson: ROCK_BEAT, performance: { offsetMsByVoice: { kick: -34 } } });

    expect(screen.getByText("Your kick is 34 ms early")).toBeOnTheScreen();
    expect(screen.getByText(/Wait for the hi-hat/)).toBeOnTheScreen();
  });

  test("starts its drill with one tap", async () => {
    const { getRouteParams } = await openResults({ performance: RUSHED_BAR });

    await fireEvent.press(getButton("Drill bar 6 at 70%"));

    expect(getRouteParams()).toMatchObject({
      drill: { loop: { firstBar: 6, lastBar: 6 }, tempoPct: 70 },
      isAutoStart: true,
    });
  });

  test("opens calibration for a delayed input", async () => {
    const { getRouteName } = await openResults({ performance: { offsetMs: 200 } });

    await fireEvent.press(getButton("Calibrate now"));

    expect(getRouteName()).toBe("Calibration");
  });

  test("offers the same run again once the delayed input is calibrated", async () => {
    const { store, services, getRouteName } = await openResults({ performance: { offsetMs: 200 } });
    const routeId = getRouteId(services.audioRoute.getRoute());
    await act(() => store.dispatch(saveCalibration({ inputId: "pads", routeId, offsetMs: 200 })));

    await fireEvent.press(getButton("Play it again"));

    expect(getRouteName()).toBe("Player");
  });

  test("opens Kit Connect after a run without hits", async () => {
    const { getRouteName } = await openResults({ performance: { omittedRatio: 1 } });

    await fireEvent.press(getButton("Check your kit"));

    expect(getRouteName()).toBe("KitConnect");
  });
});

describe("the actions", () => {
  test("Retry repeats the run's options", async () => {
    const options = { profile: "easy", tempoPct: 85 } as const;
    const { getRouteParams } = await openResults({ setup: { options } });

    await fireEvent.press(getButton("Retry"));

    expect(getRouteParams()).toMatchObject({ lesson: { id: QUARTERS.id }, drill: options });
  });

  test("Retry of a Pro lesson opens the Paywall without Pro", async () => {
    const { getRouteName } = await openResults({ lesson: getLesson("pulse-06") });

    await fireEvent.press(getButton("Retry"));

    expect(getRouteName()).toBe("Paywall");
  });

  test.each([
    [500, "Results"],
    [1500, "Player"],
  ])("a tap on Retry %i ms after a run on the pads ends on %s", async (delayMs, expectedRoute) => {
    const hits = listExactHits(QUARTERS).map((hit) => ({ ...hit, source: "pad" as const }));
    const { getRouteName } = await openResults({ resultChanges: playPattern(QUARTERS, { hits }) });
    await act(async () => jest.advanceTimersByTime(delayMs));

    await fireEvent.press(getButton("Retry"));

    expect(getRouteName()).toBe(expectedRoute);
  });

  test("Loop worst bar keeps the tempo", async () => {
    const { getRouteParams } = await openResults({ performance: RUSHED_BAR });

    await fireEvent.press(getButton("Loop worst bar"));

    expect(getRouteParams()).toMatchObject({
      drill: { loop: { firstBar: 6, lastBar: 6 }, tempoPct: 100 },
    });
  });

  test("Next lesson opens the lesson that the run unlocked", async () => {
    const { getRouteParams } = await openResults();

    await fireEvent.press(getButton("Next lesson"));

    expect(getRouteParams()).toMatchObject({ lesson: { id: "pulse-02" } });
  });

  test("Next lesson is disabled while that lesson is locked", async () => {
    await openResults({ performance: { omittedRatio: 0.5 } });

    expect(getButton("Next lesson")).toBeDisabled();
  });

  test("Next lesson stays enabled after a weak run of a passed lesson", async () => {
    await openResults({ performance: { omittedRatio: 0.5 }, passedLessonIds: [QUARTERS.id] });

    expect(getButton("Next lesson")).toBeEnabled();
  });

  test("Next lesson takes a free user to the Paywall after lesson 5", async () => {
    const { getRouteName } = await openResults({ lesson: ROCK_BEAT });

    await fireEvent.press(getButton("Next lesson"));

    expect(getRouteName()).toBe("Paywall");
  });

  test("a composition has Done in place of Next lesson", async () => {
    const lesson = { ...ROCK_BEAT, id: "composition:1", courseId: undefined };
    const { getRouteName } = await openResults({ lesson });

    await fireEvent.press(getButton("Done"));

    expect(getRouteName()).toBe("Home");
  });

  test.each([
    ["crash", "pulse-01"],
    ["ride", "pulse-02"],
  ] as const)("two %s hits open %s in the Player", async (voice, lessonId) => {
    const { services, getRouteName, getRouteParams } = await openResults();
    await act(() => services.scriptedKit.connect());

    await act(async () => {
      for (const delayMs of [2000, 300]) {
        services.clock.advanceBy(delayMs);
        services.scriptedKit.hitDrum(voice);
      }
      services.clock.advanceBy(1000);
    });

    expect(getRouteName()).toBe("Player");
    expect(getRouteParams()).toMatchObject({ lesson: { id: lessonId } });
  });
});

test("reports how distinct ghost notes were on a kit", async () => {
  await openResults({ lesson: getLesson("kick-11") });

  expect(screen.getByText(/\d+% softer than your other notes/)).toBeOnTheScreen();
});

test("reports stray hits and false triggers", async () => {
  await openResults({ resultChanges: { strayCount: 1, falseTriggerCount: 4 } });

  expect(screen.getByText("1 stray hit not graded")).toBeOnTheScreen();
  expect(screen.getByText("4 false triggers ignored")).toBeOnTheScreen();
});

test("the stray hit notice opens the check of the connected kit's drums", async () => {
  const { services } = await openResults({ resultChanges: { strayCount: 1 } });
  await act(() => services.scriptedKit.connect());

  await fireEvent.press(getButton("Assign your pads"));

  expect(screen.getByText("Play your kick")).toBeOnTheScreen();
});

describe("a finished course", () => {
  const { lessonIds } = getCourse("pulse");
  const lesson = getLesson("pulse-12");

  test("is celebrated by the run that finishes it", async () => {
    await openResults({ lesson, passedLessonIds: lessonIds.slice(0, -1) });

    expect(screen.getByText("Course 1 finished")).toBeOnTheScreen();
  });

  test("is not celebrated again", async () => {
    await openResults({ lesson, passedLessonIds: lessonIds });

    expect(screen.queryByText("Course 1 finished")).not.toBeOnTheScreen();
  });
});
