import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { CHECK_ORDER } from "@/domain/midi/drumCheck";
import { selectKitProfiles } from "@/store/kitSlice";
import { recordAnnouncements } from "@test/announcements";
import { pressButton } from "@test/pressButton";

import { renderKitApp } from "./renderKitApp";

async function openDrumCheck() {
  const app = await renderKitApp({});
  await app.openScreen("KitConnect", { step: "drums" });
  return { ...app, sendNote: (note: number) => app.controlKit((kit) => kit.sendNote(note)) };
}

test("a matching hit ticks its drum", async () => {
  const { sendNote } = await openDrumCheck();

  await sendNote(36);

  expect(screen.getByText("Heard note 36 · matches")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Kick, checked" })).toBeOnTheScreen();
});

test("the next drum's prompt is announced explicitly on iOS only", async () => {
  await openDrumCheck();
  const listAnnouncements = recordAnnouncements();

  await pressButton("Next drum");

  const text = "Hit your snare. Hit the middle of the head";
  expect(listAnnouncements()).toEqual(Platform.OS === "ios" ? [text] : []);
});

test("playing every drum in turn leads to calibration", async () => {
  const { controlKit } = await openDrumCheck();

  await controlKit((kit) => CHECK_ORDER.forEach(kit.hitDrum));
  await pressButton("Finish");

  expect(screen.getByText("Measure your sound delay")).toBeOnTheScreen();
});

test("a new note is kept after a restart", async () => {
  const { sendNote, restartApp } = await openDrumCheck();
  await sendNote(60);

  const { store } = await restartApp();

  expect(selectKitProfiles(store.getState())[0]?.noteMap[60]).toBe("kick");
});

test("Undo removes a note that was added by mistake", async () => {
  const { sendNote, getProfiles } = await openDrumCheck();
  await sendNote(60);

  await pressButton("Undo");

  expect(getProfiles()[0]?.noteMap[60]).toBeUndefined();
});

test.each([
  ["Use for Kick", "kick"],
  ["Keep as Crash", "crash"],
])("a taken note is resolved with %s", async (choice, expectedVoice) => {
  const { sendNote, getProfiles } = await openDrumCheck();
  await sendNote(49);

  await pressButton(choice);

  expect(getProfiles()[0]?.noteMap[49]).toBe(expectedVoice);
  expect(screen.queryByText(/is already/)).toBeNull();
});

test("a missing drum gets a substitute, and the check moves on", async () => {
  const { getProfiles } = await openDrumCheck();
  await pressButton("Tom 2");

  await pressButton("I don’t have it");
  await pressButton("Floor tom");

  expect(getProfiles()[0]?.substitutes).toEqual({ tom2: ["floorTom"] });
  expect(screen.getByText("Hit your floor tom")).toBeOnTheScreen();
});

test("a hi-hat with one note and controller 4 plays both strokes once it is learned", async () => {
  const { controlKit, services } = await openDrumCheck();
  const playHiHat = (pedalValue: number) =>
    controlKit((kit) => {
      kit.movePedal(pedalValue);
      kit.sendNote(8);
    });
  await pressButton("Hi-hat");
  await playHiHat(127);
  await pressButton("Hi-hat, checked");
  await playHiHat(0);

  const voices: string[] = [];
  services.kit.subscribeToHits(({ voice }) => voices.push(voice));
  await playHiHat(110);
  await playHiHat(15);

  expect(voices).toEqual(["hhClosed", "hhOpen"]);
});

test("the check keeps its progress through a disconnection", async () => {
  const { controlKit, sendNote } = await openDrumCheck();
  await sendNote(36);

  await controlKit((kit) => kit.unplug());
  expect(screen.getByText("TD-17 disconnected")).toBeOnTheScreen();
  await controlKit((kit) => kit.plugIn());

  expect(screen.getByRole("button", { name: "Kick, checked" })).toBeOnTheScreen();
});

test("a failed save is shown, and saving again stores the change", async () => {
  const { services, sendNote, restartApp } = await openDrumCheck();
  services.sqlDriver.failStatements(/key_values/);
  await sendNote(60);
  await screen.findByText("Couldn’t save your set-up");

  services.sqlDriver.failStatements(null);
  await pressButton("Save again");

  const { store } = await restartApp();
  expect(selectKitProfiles(store.getState())[0]?.noteMap[60]).toBe("kick");
});
