import { act, screen, within } from "@testing-library/react-native";

import { getLesson } from "@/content/catalog";
import { START_DELAY_MS } from "@/domain/run/scheduler";
import { FAKE_ROUTES } from "@dev/audioRoute/fakeAudioRoute";
import { passLessons } from "@test/passLessons";
import { pressButton } from "@test/pressButton";
import { renderApp, reportLayout } from "@test/renderApp";

const LESSON_DURATION_MS = 25_000;
const BAR_MS = 3000;

async function renderPreview(lessonId: string) {
  const app = await renderApp({ prepareStore: (store) => passLessons(store, ["pulse-01"]) });
  await app.openScreen("LessonPreview", { lessonId });
  return app;
}

test("a locked lesson says what opens it", async () => {
  await renderPreview("pulse-04");

  expect(screen.getByText("Score 70% at full tempo on “Hands Together”.")).toBeOnTheScreen();
});

test("every bar is engraved", async () => {
  await renderPreview("pulse-04");
  await reportLayout();

  expect(screen.getAllByLabelText(/^Bar \d/)).toHaveLength(8);
});

test("the main action opens the lesson that must be passed next", async () => {
  const { getRouteParams } = await renderPreview("pulse-04");

  await pressButton("Play lesson 2");

  expect(getRouteParams()).toMatchObject({ lesson: { id: "pulse-02" } });
});

test("the main action of a Pro lesson opens the Paywall", async () => {
  const { getRouteName } = await renderPreview("bossa-01");

  await pressButton("Unlock with Pro");

  expect(getRouteName()).toBe("Paywall");
});

test("Listen plays every note once", async () => {
  const { services } = await renderPreview("pulse-04");

  await pressButton("Listen to the lesson");
  await act(async () => services.clock.advanceBy(LESSON_DURATION_MS));

  const drumSounds = services.audio.scheduledSounds.filter(
    ({ sample }) => !sample.startsWith("woodblock"),
  );
  expect(drumSounds).toHaveLength(getLesson("pulse-04").notes.length);
});

test.each([
  [100, "Bar 1"],
  [220, "Bar 2"],
])("with 180 ms of output latency, %i ms after a barline highlights %s", async (delayMs, bar) => {
  const { services } = await renderPreview("pulse-04");
  await reportLayout();
  await act(async () => services.audioRoute.setRoute(FAKE_ROUTES.bluetooth));

  await pressButton("Listen to the lesson");
  await act(async () => services.clock.advanceBy(START_DELAY_MS + BAR_MS + delayMs));

  const activeBar = within(screen.getByTestId("active-bar"));
  expect(activeBar.getByLabelText(bar, { exact: false })).toBeOnTheScreen();
});

test.each(["Stop listening", "Preview the next lesson", "Back"])(
  "%s ends the playback",
  async (name) => {
    const { services } = await renderPreview("pulse-04");
    await pressButton("Listen to the lesson");

    await pressButton(name);
    const soundCount = services.audio.scheduledSounds.length;
    await act(async () => services.clock.advanceBy(LESSON_DURATION_MS));

    expect(services.audio.scheduledSounds).toHaveLength(soundCount);
  },
);

test("a failure of the audio output is shown", async () => {
  const { services } = await renderPreview("pulse-04");
  services.audio.isStartFailing = true;

  await pressButton("Listen to the lesson");

  expect(await screen.findByText("The sound couldn’t start")).toBeOnTheScreen();
});

test("paging stops at the last lesson of the course", async () => {
  await renderPreview("pulse-11");

  await pressButton("Preview the next lesson");

  expect(screen.getByText("First Piece")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Preview the next lesson" })).toBeDisabled();
});
