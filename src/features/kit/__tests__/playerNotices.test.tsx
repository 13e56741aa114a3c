import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { BAR_MS, renderPlayer } from "@/features/player/__tests__/renderPlayer";
import { selectKitProfiles } from "@/store/kitSlice";
import { recordAnnouncements } from "@test/announcements";
import { pressButton } from "@test/pressButton";

async function renderRunWithKit() {
  const player = await renderPlayer({ hasKit: true });
  await player.startRun(1.5 * BAR_MS);
  return { ...player, kit: player.services.scriptedKit };
}

async function unplugInBar2() {
  const player = await renderRunWithKit();
  await act(async () => player.kit.unplug());
  return player;
}

describe("the disconnection banner", () => {
  test("names the kit and the paused bar", async () => {
    await unplugInBar2();

    expect(screen.getByText("TD-17 disconnected")).toBeOnTheScreen();
    expect(screen.getByText("Paused in bar 2. Your score so far is kept.")).toBeOnTheScreen();
  });

  test("is announced explicitly on iOS only", async () => {
    const { kit } = await renderRunWithKit();
    const listAnnouncements = recordAnnouncements();

    await act(async () => kit.unplug());

    const text = "TD-17 disconnected. Paused in bar 2. Your score so far is kept.";
    expect(listAnnouncements()).toEqual(Platform.OS === "ios" ? [text] : []);
  });

  test("Use pads resumes the run with the pads", async () => {
    await unplugInBar2();

    await pressButton("Use pads");

    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Drum pads")).toBeOnTheScreen();
  });

  test("Reconnect resumes the run once the kit is back", async () => {
    const { kit } = await unplugInBar2();

    await pressButton("Reconnect");
    await act(async () => kit.plugIn());

    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  test("waits for the user when the kit returns by itself", async () => {
    const { kit } = await unplugInBar2();

    await act(async () => kit.plugIn());

    expect(screen.getByText("TD-17 is back")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Carry on" })).toBeOnTheScreen();
  });

  test("keeps both choices after a failed reconnection", async () => {
    const { kit } = await unplugInBar2();
    await pressButton("Reconnect");

    await act(async () => {
      kit.setConnectionFailing(true);
      kit.plugIn();
    });

    expect(screen.getByText("Couldn’t connect")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^(Use pads|Reconnect)$/ })).toHaveLength(2);
  });
});

describe("the stray notice", () => {
  test("counts unmapped hits", async () => {
    const { kit } = await renderRunWithKit();

    await act(async () => [60, 61, 60].forEach((note) => kit.sendNote(note)));

    expect(screen.getByText(/3 stray hits/)).toBeOnTheScreen();
  });

  test("assigns the latest pad, and keeps counting the others", async () => {
    const { kit, store } = await renderRunWithKit();
    await act(async () => [61, 60, 60].forEach((note) => kit.sendNote(note)));

    await pressButton(/stray hits/);
    await pressButton("Ride bell");

    expect(selectKitProfiles(store.getState())[0]?.noteMap[60]).toBe("rideBell");
    expect(screen.getByText(/1 stray hit /)).toBeOnTheScreen();
  });
});
