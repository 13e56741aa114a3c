import { act, screen } from "@testing-library/react-native";

import { getLesson } from "@/content/catalog";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

const BAR_DURATION_MS = 3000;

async function renderIntroduction(lessonId: string) {
  const app = await renderApp();
  await app.openScreen("Player", { lesson: getLesson(lessonId) });
  return app;
}

test.each(["idea", "counting", "mistake"] as const)("the sheet shows the %s text", async (part) => {
  await renderIntroduction("pulse-02");

  expect(screen.getByText(getLesson("pulse-02").introduction[part])).toBeOnTheScreen();
});

test("a new symbol is explained", async () => {
  await renderIntroduction("pulse-02");

  expect(screen.getByText("A block sitting on a line: two beats of silence.")).toBeOnTheScreen();
});

test("a lesson without a new symbol has no symbol section", async () => {
  await renderIntroduction("pulse-04");

  expect(screen.queryByText("New on the staff")).toBeNull();
});

test("the example follows the bar that is heard", async () => {
  const { services } = await renderIntroduction("pulse-02");

  await pressButton("Listen to the lesson");
  await act(async () => services.clock.advanceBy(2.5 * BAR_DURATION_MS));

  expect(screen.getByText("Bar 3")).toBeOnTheScreen();
});

test("closing the sheet ends the playback", async () => {
  const { services } = await renderIntroduction("pulse-02");
  await pressButton("Listen to the lesson");

  await pressButton("Got it");
  const soundCount = services.audio.scheduledSounds.length;
  await act(async () => services.clock.advanceBy(BAR_DURATION_MS));

  expect(services.audio.scheduledSounds).toHaveLength(soundCount);
});
