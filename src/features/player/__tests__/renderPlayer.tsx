import { act } from "@testing-library/react-native";

import { getLesson } from "@/content/catalog";
import type { Settings } from "@/domain/settings/settings";
import type { StackParams } from "@/routes";
import { markIntroductionSeen } from "@/store/onboardingSlice";
import { updateSettings } from "@/store/settingsSlice";
import type { AppStore } from "@/store/store";
import type { PracticeSession } from "@/domain/progress/types";
import { START_DELAY_MS } from "@/domain/run/scheduler";
import { pressButton } from "@test/pressButton";
import { renderApp, reportLayout } from "@test/renderApp";
import { setWindow, type WindowName } from "@test/setWindow";
import { listStoredSessions } from "@test/storedSessions";
import { createTestServices, type TestServices } from "@test/testServices";

/** The first lessons are at 80 BPM in 4/4. */
export const BEAT_MS = 750;
export const BAR_MS = 4 * BEAT_MS;
/** From Start to the first note, with the default count-in. */
export const LEAD_IN_MS = START_DELAY_MS + BAR_MS;

type PlayerOptions = Omit<StackParams["Player"], "lesson"> & {
  lessonId?: string;
  /** Connects the scripted kit, which then plays every note on time. */
  hasKit?: boolean;
  isFirstOpening?: boolean;
  isPro?: boolean;
  settings?: Partial<Settings>;
  services?: TestServices;
  window?: WindowName;
};

/** The read waits for the queued writes, which update the screen. */
export async function listSavedSessions(store: AppStore): Promise<PracticeSession[]> {
  return act(() => listStoredSessions(store));
}

/** Renders the app with the Player open, by default on lesson 1: quarter notes on the snare. */
export async function renderPlayer({
  lessonId = "pulse-01",
  hasKit,
  isFirstOpening,
  isPro,
  settings = {},
  services = createTestServices(),
  window = "portrait",
  ...params
}: PlayerOptions = {}) {
  await setWindow(window);
  const app = await renderApp({
    services,
    isPro,
    async prepareStore(store) {
      await store.dispatch(updateSettings(settings));
      if (!isFirstOpening) await store.dispatch(markIntroductionSeen(lessonId));
    },
  });
  if (hasKit) {
    await act(() => services.scriptedKit.connect());
    services.scriptedKit.setPerformance({});
  }
  await app.openScreen("Player", { lesson: getLesson(lessonId), ...params });
  await reportLayout();

  const advanceTime = (durationMs: number) => act(async () => services.clock.advanceBy(durationMs));

  /** Presses Start, and advances to `playedMs` after the first note. */
  async function startRun(playedMs = 0) {
    await pressButton("Start");
    await reportLayout();
    await advanceTime(LEAD_IN_MS + playedMs);
  }

  return { ...app, advanceTime, startRun };
}
