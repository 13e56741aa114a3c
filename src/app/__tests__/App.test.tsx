import { createTestServices } from "@test/testServices";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { createApp } from "../createApp";

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));

test("a failed start-up can be retried", async () => {
  const services = createTestServices();
  jest.spyOn(services, "openSqlDriver").mockRejectedValueOnce(new Error("disk I/O error"));
  const Stickwise = createApp(services);
  await render(<Stickwise />);
  await screen.findByText("Stickwise couldn’t start");

  await fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Continue without account")).toBeOnTheScreen();
});

test("the app recovers from an error during render", async () => {
  let isThrowing = true;
  function FailingOverlay() {
    if (isThrowing) throw new Error("render failed");
    return null;
  }
  const Stickwise = createApp(createTestServices(), <FailingOverlay />);
  await render(<Stickwise />);
  await screen.findByText("We dropped a stick");
  isThrowing = false;

  await fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Continue without account")).toBeOnTheScreen();
});
