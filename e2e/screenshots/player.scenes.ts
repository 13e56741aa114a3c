import { DRUM_VOICES } from "@/domain/lesson/voices";
import { FAKE_ROUTES } from "@dev/audioRoute/fakeAudioRoute";

import { getButton, launchAsGuest, openScreen } from "../support/app";
import { expect } from "../support/fixtures";
import { connectKit, sendNote, setKitPerformance, unplugKit } from "../support/kit";
import { openPlayer, setPadPerformance, startRun } from "../support/player";
import { scene } from "./scene";

/** A loop keeps a run going for as long as its screenshots take. */
const WHOLE_LESSON_LOOP = { firstBar: 1, lastBar: 8 };
const LEARNER_PERFORMANCE = { jitterMs: 22, omittedRatio: 0.05 };

scene.beforeEach(({ page }) => launchAsGuest(page));

scene("Player with pads", async ({ page, capture }) => {
  await openPlayer(page, "pulse-05", { loop: WHOLE_LESSON_LOOP, profile: "standard" });
  await capture("player-ready-pads");

  await setPadPerformance(page, LEARNER_PERFORMANCE);
  await startRun(page);
  await expect(page.getByText(/in a row/)).toBeVisible();
  await capture("player-playing-pads");

  await page.evaluate(
    (route) => window.stickwiseDev.audioRoute.setRoute(route),
    FAKE_ROUTES.bluetooth,
  );
  await capture("player-paused");
});

scene("Player with a kit", async ({ page, capture }) => {
  await connectKit(page);
  await openPlayer(page, "fills-06", {
    loop: { firstBar: 3, lastBar: 4 },
    tempoPct: 80,
    profile: "standard",
    isSpeedBuilderOn: true,
  });
  await capture("player-ready-kit");

  await setKitPerformance(page, LEARNER_PERFORMANCE);
  await startRun(page);
  await expect(page.getByLabel(/^Pass 1:/)).toBeVisible();
  await capture("player-playing-kit");

  await sendNote(page, 99);
  await capture("player-stray-note");

  await unplugKit(page);
  await capture("player-disconnected");
});

scene("Player with a sixteen-bar piece", async ({ page, capture }) => {
  await connectKit(page);
  await openPlayer(page, "fills-12", { tempoPct: 60, profile: "standard" });
  await capture("player-ready-long");

  await setKitPerformance(page, LEARNER_PERFORMANCE);
  await startRun(page);
  await expect(page.getByText(/in a row/)).toBeVisible();
  await capture("player-playing-long");
});

scene("Player's sheets", async ({ page, capture }) => {
  await openPlayer(page, "pulse-05");
  await getButton(page, "Practice options").click();
  await capture("player-options");

  await getButton(page, "Close").click();
  await getButton(page, "Drum key").click();
  await capture("player-drum-key");
});

scene("Player when the audio fails", async ({ page, capture }) => {
  await page.route(/\.wav/, (route) => route.abort());
  await openPlayer(page, "pulse-01");
  await expect(getButton(page, "Try again")).toBeVisible();
  await capture("player-audio-error");
});

scene("Player when saving fails", async ({ page, capture }) => {
  await openPlayer(page, "pulse-01");
  await setPadPerformance(page, {});
  await startRun(page);
  await expect(page.getByText(/in a row/)).toBeVisible();
  await page.evaluate(() =>
    window.stickwiseDev.store.dispatch((_dispatch, _getState, { database }) => {
      database.runTransaction = () => Promise.reject(new Error("The disk is full."));
    }),
  );
  await getButton(page, "Close lesson").click();
  await expect(getButton(page, "Leave without saving")).toBeVisible();
  await capture("player-save-error");
});

scene(
  "Player counting in a slow groove with every drum and a long name",
  async ({ page, capture }) => {
    await openScreen(page, "Player", {
      drill: { tempoPct: 40, loop: { firstBar: 1, lastBar: 1 } },
      lesson: {
        id: "composition:every-drum",
        title: "Every drum and cymbal, one after another",
        order: 1,
        isFree: true,
        bpm: 40,
        timeSig: "4/4",
        bars: 1,
        notes: DRUM_VOICES.map((voice, index) => ({
          bar: 1,
          tick: index * 120,
          voice,
          accent: false,
        })),
      },
    });
    await startRun(page);
    await expect(page.getByRole("timer")).toBeVisible();
    await capture("player-count-in");
  },
);
