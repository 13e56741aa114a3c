import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@test/pressButton";

import { renderKitApp } from "./renderKitApp";

async function openSavedKits() {
  const app = await renderKitApp({});
  await app.openScreen("SavedKits");
  return app;
}

async function openKickEditor() {
  const app = await openSavedKits();
  await app.controlKit((kit) => kit.unplug());
  await pressButton("Edit TD-17");
  await pressButton(/^Kick.*Note 36/);
  return app;
}

async function addNote(text: string) {
  await fireEvent.changeText(screen.getByLabelText("MIDI note number"), text);
  await pressButton("Add note");
}

test("without a saved kit, the screen leads to Kit Connect", async () => {
  const { openScreen, getRouteName } = await renderKitApp();
  await openScreen("SavedKits");

  await pressButton("Connect a kit");

  expect(getRouteName()).toBe("KitConnect");
});

test("a forgotten kit is removed, and no longer connects by itself", async () => {
  const { getProfiles, restartApp } = await openSavedKits();

  await pressButton("Forget TD-17");
  await pressButton("Forget kit");
  await restartApp();

  expect(getProfiles()).toEqual([]);
  expect(await screen.findByText(/No kit · Connect/)).toBeOnTheScreen();
});

test("Reset restores the preset", async () => {
  const { getProfiles } = await openKickEditor();
  await pressButton("Remove note 36");
  await pressButton("Close");
  await pressButton("Back");

  await pressButton("Reset TD-17");
  await pressButton("Reset kit");

  expect(getProfiles()[0]?.noteMap[36]).toBe("kick");
});

describe("the editor", () => {
  test("adds a typed note while the kit is unplugged", async () => {
    const { getProfiles } = await openKickEditor();

    await addNote(" 35 ");

    expect(getProfiles()[0]?.noteMap[35]).toBe("kick");
  });

  test("explains a number that is no MIDI note", async () => {
    await openKickEditor();

    await addNote("200");

    expect(screen.getByText("Enter a whole number from 0 to 127.")).toBeOnTheScreen();
  });

  test("asks before it moves a taken note", async () => {
    const { getProfiles } = await openKickEditor();

    await addNote("38");
    expect(getProfiles()[0]?.noteMap[38]).toBe("snare");
    await pressButton("Use for Kick");

    expect(getProfiles()[0]?.noteMap[38]).toBe("kick");
  });

  test("marks a drum that no pad plays", async () => {
    await openKickEditor();

    await pressButton("Remove note 36");

    expect(screen.getByText("No pad plays this yet")).toBeOnTheScreen();
  });

  test("changes the layout", async () => {
    const { getProfiles } = await openSavedKits();
    await pressButton("Edit TD-17");

    await pressButton(/Layout/);
    await pressButton(/^Yamaha/);

    expect(getProfiles()).toMatchObject([{ presetId: "yamaha", noteMap: { 52: "ride" } }]);
  });
});
