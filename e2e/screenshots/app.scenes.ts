import { getButton, launchAsGuest, openScreen } from "../support/app";
import { scene } from "./scene";

scene("a start-up failure", async ({ page, context, capture }) => {
  await context.route(/\.wasm/, (route) => route.abort());
  await page.goto("/");
  await page.getByText("Stickwise couldn’t start").waitFor({ timeout: 40_000 });
  await capture("startup-failure");
});

scene("a screen that throws", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "LessonPreview", { lessonId: "unknown-lesson" });
  await getButton(page, "Try again").waitFor();
  await capture("screen-failure");
});
