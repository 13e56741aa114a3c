import { act, fireEvent, screen } from "@testing-library/react-native";

import { saveRun } from "@/store/runs";
import { signInTestUser } from "@test/account";
import { pressButton } from "@test/pressButton";
import { createTestRun } from "@test/records";
import { reportLayout } from "@test/renderApp";
import { setSystemDate } from "@test/systemDate";

import { renderPractice } from "./renderPractice";

describe("before the first session", () => {
  test("Start lesson 1 opens the first lesson", async () => {
    const app = await renderPractice("Progress", []);
    await pressButton("Start lesson 1");
    expect(app.getRouteParams()).toMatchObject({ lesson: { id: "pulse-01" } });
  });

  test("a saved run replaces the empty state", async () => {
    const { store } = await renderPractice("Progress", []);
    await act(() => store.dispatch(saveRun(createTestRun())));
    expect(screen.getByLabelText("This week: 24 sec")).toBeOnTheScreen();
  });
});

describe("totals", () => {
  const STREAK_DAYS = ["2026-12-01", "2026-12-02", "2026-12-03", "2027-01-07", "2027-01-08"].map(
    (localDate) => ({ localDate, durationSec: 300 }),
  );

  test("show the current streak, the longest streak and this week's minutes", async () => {
    await renderPractice("Progress", STREAK_DAYS);
    expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Longest: 3 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("This week: 10 min")).toBeOnTheScreen();
  });

  test("end the streak at midnight while the screen is open", async () => {
    const { services } = await renderPractice("Progress", STREAK_DAYS);
    setSystemDate("2027-01-10T00:00");
    await act(async () => services.clock.advanceBy(10_000));
    expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
  });
});

describe("charts", () => {
  const SESSIONS = [
    { localDate: "2026-12-21", accuracy: 76, durationSec: 420 },
    { localDate: "2027-01-04", accuracy: 90, durationSec: 600 },
    { localDate: "2027-01-05", accuracy: 70, durationSec: 1920, profile: "standard" as const },
  ];

  test("accuracy shows its change from the last practised week", async () => {
    await renderPractice("Progress", SESSIONS);
    expect(screen.getByText("80% · up 4")).toBeOnTheScreen();
  });

  test("a week without practice has no accuracy", async () => {
    await renderPractice("Progress", SESSIONS);
    expect(screen.getByLabelText(/21 Dec: 76%\. Week of 28 Dec: no practice\./)).toBeOnTheScreen();
  });

  test("a profile filters the accuracy", async () => {
    await renderPractice("Progress", SESSIONS);
    await fireEvent.press(screen.getByRole("radio", { name: "Easy" }));
    expect(screen.getByText("90% · up 14")).toBeOnTheScreen();
  });

  test("a profile without runs says so", async () => {
    await renderPractice("Progress", SESSIONS);
    await fireEvent.press(screen.getByRole("radio", { name: "Expert" }));
    expect(screen.getByText("No Expert runs in the last 6 weeks.")).toBeOnTheScreen();
  });

  test("a week's bar is labelled with its minutes", async () => {
    await renderPractice("Progress", SESSIONS);
    await reportLayout();
    expect(screen.getByText("42")).toBeOnTheScreen();
  });

  test("a drum shows its change from last week", async () => {
    const kick = { voice: "kick" as const, spreadMs: 10, hits: 30, misses: 0 };
    await renderPractice("Progress", [
      { localDate: "2027-01-03", perDrum: [{ ...kick, meanOffsetMs: -30 }] },
      { localDate: "2027-01-04", perDrum: [{ ...kick, meanOffsetMs: -21 }] },
    ]);
    expect(
      screen.getByLabelText("Kick, 21 ms early, give or take 10 ms, 9 ms tighter"),
    ).toBeOnTheScreen();
  });
});

describe("calendar", () => {
  test("distinguishes a streak day from a shorter day", async () => {
    await renderPractice("Progress", [
      { localDate: "2027-01-04", durationSec: 299 },
      { localDate: "2027-01-05", durationSec: 300 },
    ]);
    expect(screen.getByLabelText("Monday 4 January, 4 min")).toBeOnTheScreen();
    expect(screen.getByLabelText("Tuesday 5 January, 5 min, streak day")).toBeOnTheScreen();
  });

  test("pages back as far as the month of the first session", async () => {
    await renderPractice("Progress", [{ localDate: "2026-11-30" }]);
    await pressButton("Previous month");
    await pressButton("Previous month");
    expect(screen.getByLabelText("Monday 30 November, 24 sec")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  });

  test("marks a day as soon as its run is saved", async () => {
    const { store } = await renderPractice("Progress", [{}]);
    await act(() => store.dispatch(saveRun(createTestRun({ localDate: "2027-01-09" }))));
    expect(screen.getByLabelText("Saturday 9 January, 24 sec")).toBeOnTheScreen();
  });

  test("offers a retry when a month cannot be read", async () => {
    const { services } = await renderPractice("Progress", [{ localDate: "2026-12-31" }]);
    services.sqlDriver.failStatements(/practice_days/);
    await pressButton("Previous month");
    services.sqlDriver.failStatements(null);
    await pressButton("Try again");
    expect(screen.getByLabelText("Thursday 31 December, 24 sec")).toBeOnTheScreen();
  });
});

describe("a day's sessions", () => {
  const openDay = () => pressButton(/^Monday 4 January/);

  async function renderOfflineSession() {
    const app = await renderPractice("Progress", []);
    await act(() => signInTestUser(app));
    await act(async () => app.services.network.setOnline(false));
    await act(() => app.store.dispatch(saveRun(createTestRun())));
    await openDay();
    return app.services.network;
  }

  test("show the lesson, tempo, profile and score", async () => {
    await renderPractice("Progress", [
      { lessonTitle: "Shuffle", profile: "standard", tempoPct: 75, bpm: 60, accuracy: 69.6 },
      {},
    ]);
    await openDay();
    expect(screen.getByText("Shuffle")).toBeOnTheScreen();
    expect(screen.getByText("60 BPM (75%) · Standard")).toBeOnTheScreen();
    expect(screen.getByText("69%")).toBeOnTheScreen();
  });

  test("have no sync status for a guest", async () => {
    await renderPractice("Progress", [{}]);
    await openDay();
    expect(screen.queryByText(/^(Synced|Pending)$/)).toBeNull();
  });

  test("change from pending to synced on reconnection", async () => {
    const network = await renderOfflineSession();
    expect(screen.getByText("Pending")).toBeOnTheScreen();
    await act(async () => network.setOnline(true));
    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  test("show the server's refusal", async () => {
    const network = await renderOfflineSession();
    const data = {
      code: "invalid_request",
      field: "sessions.0.bpm",
      message: "bpm is out of range",
    };
    network.stubResponse({ path: "/v1/sync/push", status: 400, data });
    await act(async () => network.setOnline(true));
    expect(await screen.findByText(/couldn’t accept its tempo/)).toBeOnTheScreen();
  });

  test("offer a retry when they cannot be read", async () => {
    const { services } = await renderPractice("Progress", [{ lessonTitle: "Shuffle" }]);
    services.sqlDriver.failStatements(/practice_sessions/);
    await openDay();
    services.sqlDriver.failStatements(null);
    await pressButton("Try again");
    expect(screen.getByText("Shuffle")).toBeOnTheScreen();
  });
});
