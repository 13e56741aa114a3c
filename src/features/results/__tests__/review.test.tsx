import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@test/pressButton";

import { openResults, RUSHED_BAR } from "./openResults";

// The list of repetitions renders on a timer, which would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the review opens on the worst bar with its grades", async () => {
  await openResults({ performance: RUSHED_BAR });

  expect(screen.getByText("Worst: bar 6")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /^Bar 6: Snare early/ })).toBeOnTheScreen();
});

test("the review steps from bar to bar", async () => {
  await openResults({ performance: RUSHED_BAR });

  await pressButton("Next bar");

  expect(screen.getByRole("img", { name: /^Bar 7: Snare perfect/ })).toBeOnTheScreen();
});

test("Hear my take plays the recorded timing against the click", async () => {
  const { services } = await openResults({ performance: { offsetMs: 25 } });

  await pressButton("Hear my take");
  await act(async () => services.clock.advanceBy(3200));

  const [click, hit] = services.audio.scheduledSounds.slice(-2);
  expect([click?.sample, hit?.sample]).toEqual(["woodblockHigh", "snare"]);
  expect(hit && click && hit.timeMs - click.timeMs).toBeCloseTo(25);
});

test("the staff follows the take", async () => {
  const { services } = await openResults({ performance: RUSHED_BAR });

  await pressButton("Hear my take");
  await act(async () => services.clock.advanceBy(7000));

  expect(screen.getByText("Bar 2 of 8")).toBeOnTheScreen();
});

test("an audio failure is reported", async () => {
  const { services } = await openResults();
  services.audio.isStartFailing = true;

  await pressButton("Hear my take");

  expect(await screen.findByText(/sound couldn’t start/)).toBeOnTheScreen();
});

test("a repetition shows its accuracy and tempo, and opens in the review", async () => {
  const options = { isSpeedBuilderOn: true, tempoPct: 70, loop: { firstBar: 2, lastBar: 2 } };
  await openResults({ setup: { options, durationMs: 24_000 } });

  await fireEvent.press(screen.getByRole("radio", { name: "Repetition 3: 100% at 60 BPM" }));

  expect(screen.getByText("Bar 2, repetition 3")).toBeOnTheScreen();
});
