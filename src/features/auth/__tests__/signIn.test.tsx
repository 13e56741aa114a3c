import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { selectUser } from "@/store/accountSlice";
import { requestSync } from "@/store/synchronization";
import { signInTestUser, TEST_EMAIL } from "@test/account";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

type App = Awaited<ReturnType<typeof renderApp>>;

afterEach(() => jest.useRealTimers());

async function submitEmail(text = TEST_EMAIL) {
  await fireEvent.changeText(await screen.findByLabelText("Email address"), text);
  await pressButton("Send code");
}

async function enterCode(text: string) {
  await fireEvent.changeText(await screen.findByLabelText("Sign-in code"), text);
}

function getMailedCode({ services }: App): string {
  return services.network.server.codes.get(TEST_EMAIL) ?? "";
}

async function completeSignIn(app: App) {
  await submitEmail();
  await enterCode(getMailedCode(app));
}

async function openEmailScreen() {
  const app = await renderApp();
  await app.openScreen("SignIn");
  return app;
}

async function openCodeScreen() {
  const app = await openEmailScreen();
  await submitEmail();
  return app;
}

function waitForRoute(app: App, name: string) {
  return waitFor(() => expect(app.getRouteName()).toBe(name));
}

describe("Welcome", () => {
  test("is not shown again after continuing without an account", async () => {
    const { services } = await renderApp({ isFirstLaunch: true });
    await pressButton("Continue without account");
    await screen.unmount();

    const restarted = await renderApp({ services, isFirstLaunch: true });

    expect(restarted.getRouteName()).toBe("Home");
  });

  test("leads to Home through sign-in", async () => {
    const app = await renderApp({ isFirstLaunch: true });

    await pressButton("Sign in with email");
    await completeSignIn(app);

    await waitForRoute(app, "Home");
    expect(selectUser(app.store.getState())?.email).toBe(TEST_EMAIL);
  });
});

describe("the email screen", () => {
  test("sends the code to the trimmed, lower-case address", async () => {
    await openEmailScreen();

    await submitEmail(" Drummer@Example.com ");

    expect(await screen.findByText("drummer@example.com")).toBeOnTheScreen();
  });

  test("explains an incomplete address and sends nothing", async () => {
    const { services } = await openEmailScreen();

    await submitEmail("drummer@example");

    expect(screen.getByRole("alert")).toHaveTextContent(/after the @/);
    expect(services.network.server.codes.size).toBe(0);
  });

  test("says when the device is offline, and keeps the address", async () => {
    const { services } = await openEmailScreen();
    await act(async () => services.network.setOnline(false));

    await submitEmail();

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("says how long a rate limit lasts", async () => {
    const { services } = await openEmailScreen();
    const data = { code: "rate_limited", message: "", retryAfterSec: 1450 };
    services.network.stubResponse({ path: "/", status: 429, data });

    await submitEmail();

    expect(await screen.findByText(/Try again in 25 minutes/)).toBeOnTheScreen();
  });
});

describe("the code screen", () => {
  test("accepts a pasted line of the email", async () => {
    const app = await openCodeScreen();

    await enterCode(`Your code is ${getMailedCode(app)}. It works for 10 minutes.`);

    await waitForRoute(app, "Home");
  });

  test("clears a wrong code and says so", async () => {
    const app = await openCodeScreen();

    await enterCode(getMailedCode(app) === "000000" ? "111111" : "000000");

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
  });

  test.each([
    ["code_expired", /That code has expired/],
    ["code_attempts_exceeded", /Too many wrong codes/],
  ])("offers a new code at once after %s", async (code, expectedText) => {
    const { services } = await openCodeScreen();
    services.network.stubResponse({ path: "/", status: 400, data: { code, message: "" } });

    await enterCode("123456");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
  });

  test("keeps the code for a retry when the server fails", async () => {
    const app = await openCodeScreen();
    app.services.network.stubResponse({ path: "/", status: 500 });
    await enterCode(getMailedCode(app));
    await screen.findByText(/isn’t responding properly/);
    app.services.network.stubResponse(null);

    await pressButton("Sign in");

    await waitForRoute(app, "Home");
  });

  test("resends the code after a countdown, which then starts again", async () => {
    jest.useFakeTimers();
    const app = await openCodeScreen();
    app.services.network.server.codes.clear();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton("Send a new code");

    expect(await screen.findByText("Send a new code in 30 s")).toBeOnTheScreen();
    expect(getMailedCode(app)).toHaveLength(6);
  });
});

test("sign-in returns to the screen that asked for it", async () => {
  const app = await renderApp();
  await app.openScreen("Settings");

  await pressButton("Sign in");
  await completeSignIn(app);

  await waitForRoute(app, "Settings");
});

test.each([
  ["compose", "Compose"],
  ["grooves", "MyGrooves"],
] as const)("sign-in with the reason %s opens %s", async (reason, expectedRoute) => {
  const app = await renderApp();
  await app.openScreen("SignIn", { reason });

  await completeSignIn(app);

  await waitForRoute(app, expectedRoute);
});

describe("a 401", () => {
  async function revokeToken(app: App) {
    await act(() => signInTestUser(app));
    app.services.network.server.tokens.clear();
    await act(async () => app.store.dispatch(requestSync()));
  }

  test("opens sign-in with the account's address", async () => {
    await revokeToken(await renderApp());

    expect(await screen.findByRole("heading", { name: "Sign in again" })).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
  });

  test("opens sign-in only after the user leaves the Paywall", async () => {
    const app = await renderApp();
    await app.openScreen("Paywall");

    await revokeToken(app);
    expect(app.getRouteName()).toBe("Paywall");
    await pressButton("Close");

    await waitForRoute(app, "SignIn");
  });

  test("does not reopen a dismissed sign-in", async () => {
    const app = await renderApp();
    await revokeToken(app);

    await pressButton("Back");
    await app.openScreen("Settings");

    expect(await screen.findByRole("button", { name: /Sign in again/ })).toBeOnTheScreen();
  });

  test("for a deleted account explains the new account after sign-in", async () => {
    const app = await renderApp();
    await revokeToken(app);
    app.services.network.server.accounts.clear();

    await completeSignIn(app);

    expect(await screen.findByRole("heading", { name: "This is a new account" })).toBeOnTheScreen();
  });
});
