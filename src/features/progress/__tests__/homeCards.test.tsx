import { fireEvent, screen } from "@testing-library/react-native";

import { renderPractice } from "./renderPractice";

describe("StreakCard", () => {
  test("shows the streak, what today still needs and this week's minutes", async () => {
    await renderPractice("Home", [
      { localDate: "2027-01-08", durationSec: 600 },
      { localDate: "2027-01-09", durationSec: 180 },
    ]);
    expect(
      screen.getByLabelText("1-day streak. 2 more minutes today makes it 2. 13 min this week"),
    ).toBeOnTheScreen();
  });

  test("opens Progress", async () => {
    const app = await renderPractice("Home", []);
    await fireEvent.press(screen.getByRole("button", { name: /^Start a streak/ }));
    expect(app.getRouteName()).toBe("Progress");
  });
});

describe("WeakestDrumCard", () => {
  const SNARE = { voice: "snare" as const, meanOffsetMs: 0, spreadMs: 10, hits: 30, misses: 0 };
  const LATE_SNARE = { ...SNARE, meanOffsetMs: 21 };

  test.each([
    [LATE_SNARE, "21 ms late on average this week"],
    [{ ...SNARE, misses: 10 }, "10 of 40 notes missed this week"],
    [{ ...SNARE, spreadMs: 40 }, "It wandered by 40 ms this week"],
  ])("describes %j as %j", async (timing, expected) => {
    await renderPractice("Home", [{ perDrum: [timing] }]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("opens the drill", async () => {
    const app = await renderPractice("Home", [{ perDrum: [LATE_SNARE] }]);
    await fireEvent.press(screen.getByText("Tighten your snare"));
    expect(app.getRouteParams()).toMatchObject({
      lesson: { id: "pulse-01" },
      drill: { isSpeedBuilderOn: true },
    });
  });

  test("ignores a fault from last week", async () => {
    await renderPractice("Home", [{ localDate: "2027-01-03", perDrum: [LATE_SNARE] }]);
    expect(screen.queryByText("Tighten your snare")).toBeNull();
  });
});
