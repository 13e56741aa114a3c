import { render, screen } from "@testing-library/react-native";

import type { DrumTiming } from "@/domain/grading/types";

import { DrumTimingChart } from "../DrumTimingChart";

const LATE_KICK: DrumTiming = { voice: "kick", meanOffsetMs: 20, spreadMs: 8, hits: 14, misses: 2 };
const UNPLAYED_KICK: DrumTiming = {
  voice: "kick",
  meanOffsetMs: 0,
  spreadMs: 0,
  hits: 0,
  misses: 16,
};

test("a drum without hits is not shown as on time", async () => {
  await render(<DrumTimingChart timings={[UNPLAYED_KICK]} previousTimings={[LATE_KICK]} />);
  expect(screen.getByLabelText("Kick, No hits, 16 missed")).toBeOnTheScreen();
});

test("a drum without earlier hits shows its misses instead of a change", async () => {
  await render(<DrumTimingChart timings={[LATE_KICK]} previousTimings={[UNPLAYED_KICK]} />);
  expect(screen.getByLabelText("Kick, 20 ms late, give or take 8 ms, 2 missed")).toBeOnTheScreen();
});
