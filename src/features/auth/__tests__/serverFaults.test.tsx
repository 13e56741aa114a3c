import { act, screen } from "@testing-library/react-native";

import { updateDisplayName } from "@/store/accountManagement";
import { signInTestUser } from "@test/account";
import { renderApp } from "@test/renderApp";

test.each([
  ["garbage", () => Promise.resolve({ status: 200, data: "<html></html>", headers: {} })],
  ["nothing", () => Promise.reject(new Error("timeout of 10000ms exceeded"))],
])(
  "Settings says that a change is safe while the server answers %s",
  async (_answer, sendRequest) => {
    const app = await renderApp();
    await act(() => signInTestUser(app));
    await app.openScreen("Settings");
    await screen.findByText("All synced");
    Object.assign(app.services.network.server, { sendRequest });

    await act(() => app.store.dispatch(updateDisplayName("Night owl")));

    expect(await screen.findByText("Can’t sync right now")).toBeOnTheScreen();
    expect(screen.getByText("1 change waiting, safe on this device")).toBeOnTheScreen();
  },
);

test("a refused display name shows its error on the profile row", async () => {
  const app = await renderApp();
  await act(() => signInTestUser(app));
  await app.openScreen("Settings");
  await screen.findByText("All synced");
  const data = { code: "invalid_request", message: "", field: "displayName" };
  app.services.network.stubResponse({ path: "/v1/me", status: 400, data });

  await act(() => app.store.dispatch(updateDisplayName("Night owl")));

  await screen.findByText("1 change not synced");
  expect(screen.getByRole("button", { name: /example\.com/ })).toHaveTextContent(/couldn’t accept/);
});
