import type { StoreBehavior } from "@dev/billing/fakeBilling";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { selectIsPro } from "@/store/entitlementSlice";

const BUY_YEARLY = "Buy yearly · $59.99";

/** `behavior` applies once the plans have loaded. */
async function openPaywall(behavior: StoreBehavior = "succeed") {
  const app = await renderApp();
  await app.openScreen("Paywall");
  app.services.billing.setBehavior(behavior);
  return app;
}

afterEach(() => jest.useRealTimers());

test("shows each plan with the store's price", async () => {
  await openPaywall();

  expect(screen.getByRole("radio", { name: /Yearly/, checked: true })).toHaveTextContent(
    /save 50%.*\$59\.99/,
  );
  expect(screen.getByRole("radio", { name: /Monthly/ })).toHaveTextContent(/\$9\.99/);
});

test("buys the selected plan", async () => {
  const { services } = await openPaywall();

  await fireEvent.press(screen.getByRole("radio", { name: /Monthly/ }));
  await pressButton("Buy monthly · $9.99");

  expect(await screen.findByText(/Pro is unlocked/)).toBeOnTheScreen();
  expect(await services.billing.getEntitlement()).toMatchObject({
    productId: "stickwise_pro_monthly",
  });
});

test("returns to the screen that opened it after a purchase", async () => {
  const { getRouteName } = await openPaywall();

  await pressButton(BUY_YEARLY);
  await pressButton("Continue");

  expect(getRouteName()).toBe("Home");
});

test("a double tap on Buy starts one purchase", async () => {
  const { services } = await openPaywall("hang");
  const purchase = jest.spyOn(services.billing, "purchase");

  await pressButton(BUY_YEARLY);
  await pressButton(BUY_YEARLY);

  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ["cancel", "Purchase cancelled"],
  ["pending", "Waiting for your payment"],
  ["fail", "The purchase didn’t go through"],
] as const)(
  "a purchase with the outcome %s grants nothing and says so",
  async (behavior, expectedTitle) => {
    const { store } = await openPaywall(behavior);

    await pressButton(BUY_YEARLY);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(selectIsPro(store.getState())).toBe(false);
  },
);

test("a failed purchase can be retried", async () => {
  const { services } = await openPaywall("fail");
  await pressButton(BUY_YEARLY);
  services.billing.setBehavior("succeed");

  await pressButton("Try again · $59.99");

  expect(await screen.findByText(/Pro is unlocked/)).toBeOnTheScreen();
});

test("a pending purchase unlocks Pro when the store approves it", async () => {
  const { services } = await openPaywall("pending");
  await pressButton(BUY_YEARLY);

  await act(async () => services.billing.grantSubscription());

  expect(await screen.findByText(/Pro is unlocked/)).toBeOnTheScreen();
});

test("Restore says when there is nothing to restore", async () => {
  await openPaywall();

  await pressButton("Restore");

  expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
});

test("Restore reports a store failure", async () => {
  await openPaywall("fail");

  await pressButton("Restore");

  expect(await screen.findByText("We couldn’t restore your purchase")).toBeOnTheScreen();
});

test("Restore unlocks an earlier subscription", async () => {
  const { services } = await openPaywall();
  services.billing.addRestorableSubscription();

  await pressButton("Restore");

  expect(await screen.findByText(/Pro is unlocked/)).toBeOnTheScreen();
});

test("plans that failed to load can be loaded again", async () => {
  const { services, openScreen } = await renderApp();
  services.billing.setBehavior("fail");
  await openScreen("Paywall");
  services.billing.setBehavior("succeed");

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: BUY_YEARLY })).toBeOnTheScreen();
});

test("loading turns into an error when the store does not answer for 10 seconds", async () => {
  const { services, openScreen } = await renderApp();
  services.billing.setBehavior("hang");
  jest.useFakeTimers();
  await openScreen("Paywall");
  expect(screen.getByText("Loading plans…")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText("We couldn’t load the plans")).toBeOnTheScreen();
});

test.each([
  ["Terms", "Terms of use"],
  ["Privacy", "Privacy policy"],
])("the %s link opens its document", async (name, expectedHeading) => {
  await openPaywall();

  await fireEvent.press(screen.getByRole("link", { name }));

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
