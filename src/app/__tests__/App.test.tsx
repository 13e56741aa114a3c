import { renderApp } from "@test/renderApp";
import { createTestServices } from "@test/testServices";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { updateSettings } from "@/store/settingsSlice";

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

test("the native appearance follows the Appearance setting", async () => {
  const services = createTestServices();
  const setNativeAppearance = jest.spyOn(services, "setNativeAppearance");
  const { store } = await renderApp({ services });

  await act(() => store.dispatch(updateSettings({ appearance: "dark" })));

  expect(setNativeAppearance.mock.calls).toEqual([["system"], ["dark"]]);
});

test.each([
  { routeName: "Home", appearance: "light", expected: "dark" },
  { routeName: "Home", appearance: "dark", expected: "light" },
  { routeName: "Welcome", appearance: "light", expected: "light" },
] as const)(
  "$routeName in $appearance mode has a $expected status bar",
  async ({ routeName, appearance, expected }) => {
    await renderApp({
      isFirstLaunch: routeName === "Welcome",
      prepareStore: (store) => store.dispatch(updateSettings({ appearance })),
    });

    const [nativeScreen] = screen.container.queryAll((node) => "statusBarStyle" in node.props);
    expect(nativeScreen?.props.statusBarStyle).toBe(expected);
  },
);
