import { act, screen } from "@testing-library/react-native";

import { GradePaths } from "@/components/staff/GradePaths";
import { Text } from "@/components/ui/Text";

import { BAR_MS, BEAT_MS, listSavedSessions, renderPlayer } from "./renderPlayer";

// The real components, wrapped so that their renders are recorded.
jest.mock("@/components/ui/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/ui/Text").Text),
}));
jest.mock("@/components/staff/GradePaths", () => ({
  GradePaths: jest.fn(jest.requireActual("@/components/staff/GradePaths").GradePaths),
}));

/** Stops just before the third note of bar 2, with the recorded renders cleared. */
async function renderRunBeforeHit(window: "portrait" | "tablet" = "portrait") {
  const player = await renderPlayer({ hasKit: true, window });
  await player.startRun(BAR_MS + 1.9 * BEAT_MS);
  jest.mocked(Text).mockClear();
  jest.mocked(GradePaths).mockClear();
  return player;
}

test.each(["portrait", "tablet"] as const)(
  "a hit redraws only its own bar in the %s layout",
  async (window) => {
    const { advanceTime } = await renderRunBeforeHit(window);
    await advanceTime(BEAT_MS / 2);
    expect(jest.mocked(GradePaths).mock.calls.map(([{ layout }]) => layout.bar.number)).toEqual([
      2,
    ]);
  },
);

test("a hit renders no text except the readouts and the timing meter", async () => {
  const { advanceTime } = await renderRunBeforeHit();
  await advanceTime(BEAT_MS / 2);
  expect(jest.mocked(Text).mock.calls.map(([{ children }]) => children)).toEqual([
    ...["100%", "7 in a row", "Perfect"],
    ...["In time", "On time on average", "Early", "Late"],
  ]);
});

test("hits dispatch no Redux action", async () => {
  const { store, advanceTime } = await renderRunBeforeHit();
  const onAction = jest.fn();
  store.subscribe(onAction);
  await advanceTime(BAR_MS);
  expect(screen.getByText("10 in a row")).toBeOnTheScreen();
  expect(onAction).not.toHaveBeenCalled();
});

test("a flood of 5,000 MIDI messages a second loses no hit", async () => {
  const { services, store, startRun } = await renderPlayer({ hasKit: true });
  await startRun(-BEAT_MS);
  await act(async () => {
    for (let messageIndex = 0; messageIndex < 5 * 9 * BAR_MS; messageIndex++) {
      services.scriptedKit.movePedal(messageIndex % 128);
      services.clock.advanceBy(1 / 5);
    }
  });
  expect(await listSavedSessions(store)).toMatchObject([
    { counts: { perfect: 30, missed: 0, extra: 0 } },
  ]);
});
