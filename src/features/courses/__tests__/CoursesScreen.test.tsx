import { act, screen } from "@testing-library/react-native";

import { getCourse } from "@/content/catalog";
import { passLessons } from "@test/passLessons";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { setWindow, type WindowName } from "@test/setWindow";

async function renderCourses({
  passedIds = [] as string[],
  isPro = false,
  window = "portrait" as WindowName,
} = {}) {
  await setWindow(window);
  const app = await renderApp({ isPro, prepareStore: (store) => passLessons(store, passedIds) });
  await app.openScreen("Tabs", { screen: "Courses" });
  return app;
}

function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

test("a new guest has lesson 1 unlocked, lesson 2 locked and lesson 6 behind Pro", async () => {
  await renderCourses();

  expect(getButton("Lesson 1, Find the Pulse, unlocked")).toBeOnTheScreen();
  expect(getButton("Lesson 2, Add Your Foot, locked")).toHaveTextContent(/Pass lesson 1 to unlock/);
  expect(getButton("Lesson 6, Leave a Space, needs Pro")).toBeOnTheScreen();
});

test("a pass shows its stars and unlocks the next lesson at once", async () => {
  const { store } = await renderCourses();

  await act(() => passLessons(store, ["pulse-01"], 90));

  expect(getButton("Lesson 1, Find the Pulse, passed, 2 of 3 stars")).toBeOnTheScreen();
  expect(getButton("Lesson 2, Add Your Foot, unlocked")).toBeOnTheScreen();
});

test("the header totals the stars", async () => {
  await renderCourses({ passedIds: ["pulse-01", "pulse-02"] });

  expect(screen.getByLabelText("2 of 288 stars")).toBeOnTheScreen();
});

test.each([
  [/^Lesson 1,/, "Player"],
  [/^Lesson 2,/, "LessonPreview"],
  [/^Lesson 6,/, "Paywall"],
  ["Preview the Pro lessons", "LessonPreview"],
])("%s opens %s", async (name, expectedRoute) => {
  const { getRouteName } = await renderCourses();

  await pressButton(name);

  expect(getRouteName()).toBe(expectedRoute);
});

test("a Pro lesson opens after a purchase on the Paywall that it led to", async () => {
  const { services, getRouteParams } = await renderCourses({
    passedIds: getCourse("pulse").lessonIds.slice(0, 5),
  });
  await pressButton(/^Lesson 6,/);

  await act(async () => services.billing.grantSubscription());
  await pressButton("Continue");

  expect(getRouteParams()).toMatchObject({ lesson: { id: "pulse-06" } });
});

test("with Pro, another course expands to show its first lesson unlocked", async () => {
  await renderCourses({ isPro: true });

  await pressButton(/^Course 2,/);

  expect(getButton("Lesson 1, Four on the Floor, unlocked")).toBeOnTheScreen();
  expect(getButton("Lesson 2, Double Up, locked")).toBeOnTheScreen();
});

test("an expanded course collapses", async () => {
  await renderCourses();

  await pressButton(/^Course 1,/);

  expect(screen.queryByRole("button", { name: /^Lesson / })).toBeNull();
});

test("without Pro, a passed Pro lesson keeps its stars", async () => {
  await renderCourses({ passedIds: getCourse("pulse").lessonIds.slice(0, 6) });

  expect(getButton("Lesson 6, Leave a Space, passed, 1 of 3 stars, needs Pro")).toBeOnTheScreen();
});

describe("after course 1", () => {
  beforeEach(() => renderCourses({ passedIds: getCourse("pulse").lessonIds, isPro: true }));

  test("it is marked as finished", () => {
    expect(
      getButton("Course 1, Pulse and First Beat, Finished · 12 of 36 stars"),
    ).toBeOnTheScreen();
  });

  test("course 2 is the expanded one", () => {
    expect(screen.getByRole("button", { expanded: true })).toHaveAccessibleName(/^Course 2,/);
  });
});

test("on a tablet, selecting a course replaces the lessons beside the list", async () => {
  await renderCourses({ isPro: true, window: "tablet" });

  await pressButton(/^Course 2,/);

  expect(getButton(/^Lesson 1,/)).toHaveTextContent(/Four on the Floor/);
});
