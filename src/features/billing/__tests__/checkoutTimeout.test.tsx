import { act, screen } from "@testing-library/react-native";

import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

async function startUnansweredPurchase() {
  const app = await renderApp();
  await app.openScreen("Paywall");
  app.services.billing.setBehavior("hang");
  jest.useFakeTimers();
  await pressButton(/^Buy yearly/);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  return app;
}

afterEach(() => jest.useRealTimers());

test("a purchase without an answer for 60 seconds shows an error", async () => {
  await startUnansweredPurchase();

  expect(screen.getByText("The store isn’t answering")).toBeOnTheScreen();
});

test("a purchase that timed out can be retried", async () => {
  const { services } = await startUnansweredPurchase();
  services.billing.setBehavior("succeed");

  await pressButton(/^Buy yearly/);

  expect(await screen.findByText(/Pro is unlocked/)).toBeOnTheScreen();
});
