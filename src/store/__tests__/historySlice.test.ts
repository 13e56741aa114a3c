import * as fc from "fast-check";

import { shiftDate } from "@/domain/progress/dates";
import { EMPTY_HISTORY } from "@/domain/progress/history";
import { countCurrentStreakDays, DAILY_GOAL_SEC } from "@/domain/progress/streaks";
import type { PracticeSession } from "@/domain/progress/types";
import { signInTestUser } from "@test/account";
import { createTestRun } from "@test/records";
import { setSystemDate } from "@test/systemDate";
import {
  launchDevice,
  launchGuestDevice,
  launchSignedInDevice,
  syncDevices,
  type TestDevice,
} from "@test/testDevice";

import { deleteAccount } from "../accountManagement";
import { selectUser } from "../accountSlice";
import { signOut } from "../authentication";
import { selectHistory } from "../historySlice";
import { selectProgressByLesson } from "../lessonProgressSlice";
import { saveRun } from "../runs";

const TODAY = "2027-01-09";

beforeEach(() => setSystemDate(`${TODAY}T12:00`));

async function saveSessions(device: TestDevice, sessions: Partial<PracticeSession>[]) {
  for (const session of sessions) await device.dispatch(saveRun(createTestRun(session)));
  return device.select(selectHistory);
}

async function summarizeSessions(sessions: Partial<PracticeSession>[]) {
  return saveSessions(await launchGuestDevice(), sessions);
}

function createStreakDays(...dates: string[]): Partial<PracticeSession>[] {
  return dates.map((localDate) => ({ localDate, durationSec: DAILY_GOAL_SEC }));
}

describe("streaks", () => {
  test("a day one second short of the goal does not count", async () => {
    const history = await summarizeSessions([{ durationSec: DAILY_GOAL_SEC - 1 }]);
    expect(history.longestStreakDayCount).toBe(0);
  });

  test("a day's sessions add up to the goal", async () => {
    const history = await summarizeSessions([
      { durationSec: DAILY_GOAL_SEC - 1 },
      { durationSec: 1 },
    ]);
    expect(history.longestStreakDayCount).toBe(1);
  });

  test("a day that arrives late joins the streaks around it", async () => {
    const history = await summarizeSessions(
      createStreakDays("2027-01-07", "2027-01-09", "2027-01-08"),
    );
    expect(history.recentStreaks).toEqual([
      { firstDate: "2027-01-07", lastDate: "2027-01-09", dayCount: 3 },
    ]);
  });

  test("a session counts wholly on its local date, whatever its UTC date and length", async () => {
    const history = await summarizeSessions([
      { localDate: "2027-01-08", startedAt: "2027-01-09T07:58:00.000Z", durationSec: 600 },
    ]);
    expect(history.recentDays).toEqual({ "2027-01-08": 600 });
  });

  test("a streak continues across a daylight saving change", async () => {
    const history = await summarizeSessions(
      createStreakDays("2026-10-24", "2026-10-25", "2026-10-26"),
    );
    expect(history.longestStreakDayCount).toBe(3);
  });

  test("sessions in any order give the streaks of a day-by-day count", async () => {
    const dates = Array.from({ length: 14 }, (_, index) => shiftDate(TODAY, { days: index - 13 }));
    const session = fc.record({
      localDate: fc.constantFrom(...dates),
      durationSec: fc.constantFrom(0, 150, 299, 300),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(session, { maxLength: 50, size: "max" }), async (sessions) => {
        const streakLengths: number[] = [];
        for (const date of dates) {
          const totalSec = sessions
            .filter(({ localDate }) => localDate === date)
            .reduce((sum, { durationSec }) => sum + durationSec, 0);
          streakLengths.push(totalSec >= DAILY_GOAL_SEC ? (streakLengths.at(-1) ?? 0) + 1 : 0);
        }
        const history = await summarizeSessions(sessions);
        expect(history.longestStreakDayCount).toBe(Math.max(...streakLengths));
        expect(countCurrentStreakDays(history.recentStreaks, TODAY)).toBe(
          Math.max(...streakLengths.slice(-2)),
        );
      }),
    );
  });
});

describe("weeks", () => {
  test("Sunday and Monday belong to different weeks", async () => {
    const history = await summarizeSessions([
      { localDate: "2027-01-03" },
      { localDate: "2027-01-04" },
    ]);
    expect(history.recentWeeks.map((week) => week.weekStart)).toEqual(["2026-12-28", "2027-01-04"]);
  });

  test("accuracy is weighted by expected notes, without extra hits", async () => {
    const history = await summarizeSessions([
      { accuracy: 100, counts: { perfect: 30, early: 0, late: 0, missed: 0, extra: 0 } },
      { accuracy: 50, counts: { perfect: 4, early: 2, late: 2, missed: 2, extra: 4 } },
    ]);
    expect(history.recentWeeks).toMatchObject([{ noteCount: 40, accuracySum: 3500 }]);
  });

  test("a drum's mean and spread are those of all its hits", async () => {
    // Offsets of -7 and 1 ms, and of -1 and 7 ms.
    const history = await summarizeSessions([
      { perDrum: [{ voice: "kick", meanOffsetMs: -3, spreadMs: 4, hits: 2, misses: 1 }] },
      { perDrum: [{ voice: "kick", meanOffsetMs: 3, spreadMs: 4, hits: 2, misses: 0 }] },
    ]);
    expect(history.drumWeeks[0]?.timings).toEqual([
      { voice: "kick", meanOffsetMs: 0, spreadMs: 5, hits: 4, misses: 1 },
    ]);
  });

  test("a drum without hits keeps its misses", async () => {
    const perDrum = [{ voice: "kick" as const, meanOffsetMs: 0, spreadMs: 0, hits: 0, misses: 8 }];
    const history = await summarizeSessions([{ perDrum }]);
    expect(history.drumWeeks[0]?.timings).toEqual(perDrum);
  });

  test("timing covers the last two practised weeks, and none in the future", async () => {
    const history = await summarizeSessions(
      createStreakDays("2026-03-02", "2026-06-01", "2026-12-14", "2030-01-07"),
    );
    expect(history.drumWeeks.map((week) => week.weekStart)).toEqual(["2026-12-14", "2026-06-01"]);
  });
});

describe("owners", () => {
  const SESSIONS = createStreakDays("2027-01-04", "2027-01-05");

  test("saving a run twice counts it once", async () => {
    const device = await launchGuestDevice();
    const { session } = createTestRun();
    const expected = await saveSessions(device, [session]);
    expect(await saveSessions(device, [session])).toEqual(expected);
  });

  test("a restart keeps the history", async () => {
    const device = await launchGuestDevice();
    const expected = await saveSessions(device, SESSIONS);
    expect((await launchDevice(device.services)).select(selectHistory)).toEqual(expected);
  });

  test("a sync gives both devices the same history", async () => {
    const phone = await launchSignedInDevice();
    const tablet = await launchSignedInDevice(phone);
    const expected = await saveSessions(phone, SESSIONS);
    await syncDevices(phone, tablet, phone);
    expect([phone.select(selectHistory), tablet.select(selectHistory)]).toEqual([
      expected,
      expected,
    ]);
  });

  test.each([
    ["history", selectHistory],
    ["lesson progress", selectProgressByLesson],
    ["user", selectUser],
  ])("a sync that brings nothing new keeps the identity of the %s", async (_name, selector) => {
    const device = await launchSignedInDevice();
    await saveSessions(device, SESSIONS);
    const expected = device.select<unknown>(selector);
    await syncDevices(device);
    expect(device.select<unknown>(selector)).toBe(expected);
  });

  test("sign-in joins the guest's streak to the account's", async () => {
    const device = await launchSignedInDevice();
    await saveSessions(device, SESSIONS);
    await device.dispatch(signOut());
    await saveSessions(device, createStreakDays("2027-01-03"));
    await signInTestUser(device);
    expect(device.select(selectHistory).longestStreakDayCount).toBe(3);
  });

  test("sign-in leaves the guest without history", async () => {
    const device = await launchGuestDevice();
    await saveSessions(device, SESSIONS);
    await signInTestUser(device);
    await device.dispatch(signOut());
    expect(device.select(selectHistory)).toEqual(EMPTY_HISTORY);
  });

  test("another account sees none of the history", async () => {
    const device = await launchSignedInDevice();
    await saveSessions(device, SESSIONS);
    await device.dispatch(signOut());
    await signInTestUser(device, "other@example.com");
    expect(device.select(selectHistory)).toEqual(EMPTY_HISTORY);
  });

  test.each(["practice_days", "practice_weeks", "drum_weeks", "streaks"])(
    "account deletion empties %s",
    async (table) => {
      const device = await launchSignedInDevice();
      await saveSessions(device, SESSIONS);
      await device.dispatch(deleteAccount());
      expect(await device.services.sqlDriver.query(`SELECT * FROM ${table}`, [])).toEqual([]);
    },
  );
});
