import { act, screen } from "@testing-library/react-native";

import { LESSON_IDS } from "@/content/catalog";
import { CHECK_VALIDITY_MS } from "@/domain/entitlement/entitlement";
import { entitlementChanged } from "@/store/entitlementSlice";
import { passLessons } from "@test/passLessons";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

function renderHome({ passedCount = 0, isPro = false } = {}) {
  return renderApp({
    isPro,
    prepareStore: (store) => passLessons(store, LESSON_IDS.slice(0, passedCount)),
  });
}

test("the first launch explains how the app works", async () => {
  await renderHome();

  expect(screen.getByText("Start here · Pulse and First Beat · 1 of 12")).toBeOnTheScreen();
  expect(screen.getByText("How it works")).toBeOnTheScreen();
});

test("a pass moves Home on to the next lesson", async () => {
  const { store } = await renderHome();

  await act(() => passLessons(store, ["pulse-01"]));

  expect(screen.getByText("Up next · Pulse and First Beat · 2 of 12")).toBeOnTheScreen();
  expect(screen.queryByText("How it works")).toBeNull();
});

test("Play lesson opens the next lesson", async () => {
  const { getRouteParams } = await renderHome({ passedCount: 15, isPro: true });

  await pressButton("Play lesson");

  expect(getRouteParams()).toMatchObject({ lesson: { id: "backbeats-04" } });
});

test.each([
  ["Settings", "Settings"],
  [/^Course 1,/, "Courses"],
])("%s opens %s", async (name, expectedRoute) => {
  const { getRouteName } = await renderHome();

  await pressButton(name);

  expect(getRouteName()).toBe(expectedRoute);
});

describe("after the free lessons", () => {
  test("the next lesson leads to the Paywall", async () => {
    const { getRouteName } = await renderHome({ passedCount: 5 });

    await pressButton("Continue with Pro");

    expect(getRouteName()).toBe("Paywall");
  });

  test("the free lesson with the lowest accuracy is offered again", async () => {
    const { store, getRouteParams } = await renderHome({ passedCount: 4 });
    await act(() => passLessons(store, ["pulse-05"], 72));

    await pressButton(/Revisit Your First Rock Beat/);

    expect(getRouteParams()).toMatchObject({ lesson: { id: "pulse-05" } });
  });
});

test("a lapsed subscription is explained and offers renewal", async () => {
  const { services } = await renderHome({ passedCount: 15, isPro: true });

  await act(async () => services.billing.expireSubscription());

  expect(await screen.findByText("Your Pro subscription has ended")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Renew Pro to continue" })).toBeOnTheScreen();
});

test("a subscription that was last checked over 7 days ago asks for a connection", async () => {
  const { store } = await renderHome({ passedCount: 15, isPro: true });

  await act(async () =>
    store.dispatch(entitlementChanged({ nowMs: Date.now() + CHECK_VALIDITY_MS + 1 })),
  );

  expect(screen.getByText("Go online to confirm Pro")).toBeOnTheScreen();
});

test("with every lesson passed, a celebration replaces the next lesson", async () => {
  await renderHome({ passedCount: 96, isPro: true });

  expect(screen.getByText("All 96 lessons passed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Play lesson" })).toBeNull();
});
