import { FREE_LESSON_COUNT, LESSON_IDS } from "@/content/catalog";
import { createTestRun } from "@test/records";

import { getButton, grantPro, launchAsGuest } from "../support/app";
import { addSampleHistory, saveRun } from "../support/history";
import { connectKit } from "../support/kit";
import { scene } from "./scene";

scene("Home without Pro", async ({ page, capture }) => {
  await launchAsGuest(page);
  await capture("home-first-launch");

  await addSampleHistory(page, { passedLessonCount: FREE_LESSON_COUNT });
  await getButton(page, "Continue with Pro").waitFor();
  await capture("home-free-lessons-passed");
});

scene("Home with Pro, and after it lapses", async ({ page, capture }) => {
  await launchAsGuest(page);
  await grantPro(page);
  await connectKit(page);
  await addSampleHistory(page, { passedLessonCount: 15 });
  await capture("home-next-lesson");

  await page.evaluate(() => window.stickwiseDev.billing.expireSubscription());
  await getButton(page, "Renew Pro to continue").waitFor();
  await capture("home-lapsed");
});

scene("Home with every lesson passed", async ({ page, capture }) => {
  await launchAsGuest(page);
  await grantPro(page);
  await addSampleHistory(page);
  for (const lessonId of LESSON_IDS) await saveRun(page, createTestRun({ lessonId, accuracy: 90 }));
  await page.getByText("Every course finished").waitFor();
  await capture("home-all-passed");
});
