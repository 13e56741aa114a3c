import { signInTestUser } from "@test/account";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await app.openScreen("Settings");
  return app;
}

test("a free user reaches the Paywall", async () => {
  const { getRouteName } = await openSettings();

  await fireEvent.press(screen.getByText("Get Stickwise Pro"));

  expect(getRouteName()).toBe("Paywall");
});

test("a subscriber reaches the store's management page", async () => {
  const { services } = await openSettings({ isPro: true });

  await fireEvent.press(screen.getByText("Manage subscription"));

  expect(services.billing.openedManagementPages).toEqual(["apple"]);
});

test("a lapse shows without a restart", async () => {
  const { services } = await openSettings({ isPro: true });

  await act(async () => services.billing.expireSubscription());

  expect(await screen.findByText("Renew Stickwise Pro")).toBeOnTheScreen();
});

test("a purchase bound to another account is said to hold on this device only", async () => {
  const app = await openSettings({ isPro: true });
  app.services.network.stubResponse({
    path: "/v1/purchases",
    status: 409,
    data: { code: "purchase_bound_to_other_account", message: "" },
  });

  await act(() => signInTestUser(app));

  expect(await screen.findByText(/belongs to another Stickwise account/)).toBeOnTheScreen();
});

test("a locked action is not run when the Paywall closes without a purchase", async () => {
  await openSettings();
  await fireEvent.press(screen.getByRole("radio", { name: /Expert/ }));

  await fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByRole("radio", { name: "Easy" })).toBeChecked();
});
