import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { BEAT_MS, renderPlayer } from "./renderPlayer";

jest.mock("expo-haptics", () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

/** Lesson 2 has the snare on the left half of the pads and the kick on the right. */
const lessonId = "pulse-02";
const LEFT_TOUCH = { identifier: 1, pageX: 50, pageY: 50, timestamp: 0 };
const RIGHT_TOUCH = { identifier: 2, pageX: 300, pageY: 50, timestamp: 0 };

async function touchPads(...changedTouches: (typeof LEFT_TOUCH)[]) {
  await fireEvent(screen.getByLabelText("Drum pads"), "responderStart", {
    nativeEvent: { changedTouches },
  });
}

beforeEach(() => jest.mocked(impactAsync).mockClear());

test("two fingers in one event play two pads", async () => {
  const { services } = await renderPlayer({ lessonId });
  await touchPads(LEFT_TOUCH, RIGHT_TOUCH);
  expect(services.audio.playedSamples).toEqual(["snare", "kick"]);
});

test("a touch that is reported twice plays once", async () => {
  const { services } = await renderPlayer({ lessonId });
  await touchPads(LEFT_TOUCH);
  await touchPads(LEFT_TOUCH);
  expect(services.audio.playedSamples).toEqual(["snare"]);
});

test("a touch that Android delivers to another view of the screen still plays its pad", async () => {
  const { services } = await renderPlayer({ lessonId });
  const { onStartShouldSetResponderCapture } = screen.getByTestId("player").props;
  await act(async () =>
    onStartShouldSetResponderCapture({ nativeEvent: { changedTouches: [RIGHT_TOUCH] } }),
  );
  expect(services.audio.playedSamples).toEqual(["kick"]);
});

test("a hit is graded by the touch's timestamp, not by its arrival", async () => {
  const { services, startRun, advanceTime } = await renderPlayer({ lessonId });
  await startRun(120);
  await touchPads({ ...RIGHT_TOUCH, timestamp: services.clock.getTimeMs() - 120 });
  await advanceTime(BEAT_MS / 4);
  expect(screen.getByLabelText("Bar 1: Kick perfect")).toBeOnTheScreen();
});

test("left-handed pads are mirrored", async () => {
  const { services } = await renderPlayer({ lessonId, settings: { isLeftHanded: true } });
  await touchPads(LEFT_TOUCH);
  expect(services.audio.playedSamples).toEqual(["kick"]);
});

test.each([
  [true, 1],
  [false, 0],
])("with haptics set to %s, a hit vibrates %i times", async (isHapticsOn, expectedCount) => {
  await renderPlayer({ lessonId, settings: { isHapticsOn } });
  await touchPads(LEFT_TOUCH);
  expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
});
