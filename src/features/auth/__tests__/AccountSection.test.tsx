import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { updateDisplayName } from "@/store/accountManagement";
import { signInTestUser, TEST_EMAIL } from "@test/account";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { launchSignedInDevice, syncDevices } from "@test/testDevice";

async function openAccountSection() {
  const app = await renderApp();
  await act(() => signInTestUser(app));
  await app.openScreen("Settings");
  await screen.findByText("All synced");
  return { ...app, network: app.services.network };
}

async function typeName(text: string) {
  await pressButton(/^Add your name/);
  await fireEvent.changeText(screen.getByLabelText("Display name"), text);
}

async function saveName(text: string) {
  await typeName(text);
  await pressButton("Save");
}

/** Presses the row, and then the sheet's button of the same name. */
async function confirmAction(name: string) {
  await pressButton(new RegExp(name));
  await fireEvent.press(screen.getByLabelText(name));
}

describe("the display name", () => {
  test("is trimmed and sent to the server", async () => {
    const { network } = await openAccountSection();

    await saveName("  Night   owl ");

    expect(await screen.findByText("Night owl")).toBeOnTheScreen();
    expect(network.server.accounts.get(TEST_EMAIL)?.user.displayName).toBe("Night owl");
  });

  test("cannot be saved with more than 40 characters", async () => {
    await openAccountSection();

    await typeName("x".repeat(41));

    expect(screen.getByRole("alert")).toHaveTextContent("Use at most 40 characters.");
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("stays in its field when the save fails", async () => {
    const { services } = await openAccountSection();
    services.sqlDriver.failStatements(/REPLACE/);

    await saveName("Night owl");

    expect(await screen.findByText(/couldn’t be saved on this device/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Night owl")).toBeOnTheScreen();
  });

  test("is not discarded without a confirmation", async () => {
    await openAccountSection();
    await typeName("Night owl");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Night owl")).toBeOnTheScreen();
  });
});

describe("sync", () => {
  test("shows a change as waiting until the device reconnects", async () => {
    const { network } = await openAccountSection();
    await act(async () => network.setOnline(false));

    await saveName("Night owl");
    expect(await screen.findByText(/^1 change waiting/)).toBeOnTheScreen();
    await act(async () => network.setOnline(true));

    expect(await screen.findByText("All synced")).toBeOnTheScreen();
  });

  test("can be retried after a server failure", async () => {
    const { network } = await openAccountSection();
    network.stubResponse({ path: "/", status: 500 });
    await saveName("Night owl");
    await screen.findByText("Can’t sync right now");
    network.stubResponse(null);

    await pressButton("Retry sync");

    expect(screen.getByText("All synced")).toBeOnTheScreen();
  });

  test("pulls when another device writes", async () => {
    const tablet = await launchSignedInDevice(await openAccountSection());

    await tablet.dispatch(updateDisplayName("Night owl"));
    await act(() => syncDevices(tablet));

    expect(await screen.findByText("Night owl")).toBeOnTheScreen();
  });

  test("pulls when the app returns to the foreground", async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { network } = await openAccountSection();
    for (const { user } of network.server.accounts.values()) user.displayName = "Night owl";

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener("active")));

    expect(await screen.findByText("Night owl")).toBeOnTheScreen();
  });
});

describe("Download my data", () => {
  test("shares the account as a JSON file", async () => {
    const { services } = await openAccountSection();

    await pressButton(/Download my data/);

    expect(services.fileSharer.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(/^stickwise-data-[\d-]+\.json$/),
        json: expect.stringContaining(TEST_EMAIL),
      },
    ]);
  });

  test("says when the server cannot be reached", async () => {
    const { network } = await openAccountSection();
    await act(async () => network.setOnline(false));

    await pressButton(/Download my data/);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe("Sign out", () => {
  test("returns to the guest after a confirmation", async () => {
    await openAccountSection();

    await confirmAction("Sign out");

    expect(await screen.findByText("Playing as a guest")).toBeOnTheScreen();
  });

  test("says when changes have not synced", async () => {
    const { network } = await openAccountSection();
    await act(async () => network.setOnline(false));
    await saveName("Night owl");

    await pressButton(/Sign out/);

    expect(screen.getByText("1 change not synced yet")).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  test("first says what is deleted and that billing continues", async () => {
    await openAccountSection();

    await pressButton(/Delete account/);

    expect(screen.getByText(/grooves, lesson progress and practice history/)).toBeOnTheScreen();
    expect(screen.getByText(/keeps billing you until you cancel/)).toBeOnTheScreen();
  });

  test("deletes the account on the server and returns to the guest", async () => {
    const { network } = await openAccountSection();

    await confirmAction("Delete account");

    expect(await screen.findByText("Playing as a guest")).toBeOnTheScreen();
    expect(network.server.accounts.size).toBe(0);
  });

  test("shows a server failure", async () => {
    const { network } = await openAccountSection();
    network.stubResponse({ path: "/v1/me", status: 500 });

    await confirmAction("Delete account");

    expect(await screen.findByText(/isn’t responding properly/)).toBeOnTheScreen();
  });
});
