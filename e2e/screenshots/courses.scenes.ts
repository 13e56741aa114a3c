import { getLesson } from "@/content/catalog";

import { getButton, grantPro, launchAsGuest, openScreen, openTab } from "../support/app";
import { addSampleHistory } from "../support/history";
import { scene } from "./scene";

scene("Courses without Pro", async ({ page, capture }) => {
  await launchAsGuest(page);
  await addSampleHistory(page, { passedLessonCount: 2 });
  await openTab(page, "Courses");
  await capture("courses-free");

  await page.getByRole("button", { expanded: true }).click();
  await capture("courses-collapsed");
});

scene("Courses with Pro", async ({ page, capture }) => {
  await launchAsGuest(page);
  await grantPro(page);
  await addSampleHistory(page, { passedLessonCount: 15 });
  await openTab(page, "Courses");
  await capture("courses-pro");

  await getButton(page, /^Course 1,/).scrollIntoViewIfNeeded();
  await capture("courses-finished");
});

scene("lesson previews", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "LessonPreview", { lessonId: "pulse-05" });
  await capture("lesson-preview-locked");

  await openScreen(page, "LessonPreview", { lessonId: "fills-12" });
  await getButton(page, "Listen to the lesson").click();
  await capture("lesson-preview-pro");
});

for (const lessonId of ["pulse-01", "hands-10"]) {
  scene(`the introduction of ${lessonId}`, async ({ page, capture }) => {
    await launchAsGuest(page);
    await openScreen(page, "Player", { lesson: getLesson(lessonId) });
    await getButton(page, "Got it").waitFor();
    await capture(`lesson-introduction-${lessonId}`);
  });
}
