import { act, fireEvent, screen } from "@testing-library/react-native";

import { getLesson } from "@/content/catalog";
import { renderApp } from "@test/renderApp";

const BAR_DURATION_MS = 3000;

async function renderIntroduction(lessonId: string) {
  const app = await renderApp();
  await app.openScreen("Player", { lesson: getLesson(lessonId) });
  return app;
}

async function startListening() {
  await fireEvent.press(screen.getByRole("button", { name: "Listen to the lesson" }));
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

  await startListening();
  await act(async () => services.clock.advanceBy(2.5 * BAR_DURATION_MS));

  expect(screen.getByText("Bar 3")).toBeOnTheScreen();
});

test("closing the sheet ends the playback", async () => {
  const { services } = await renderIntroduction("pulse-02");
  await startListening();

  await fireEvent.press(screen.getByRole("button", { name: "Got it" }));
  const soundCount = services.audio.scheduledSounds.length;
  await act(async () => services.clock.advanceBy(BAR_DURATION_MS));

  expect(services.audio.scheduledSounds).toHaveLength(soundCount);
});
