import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { setWindow, type WindowName } from "@test/setWindow";

import { Sheet } from "../Sheet";
import { Text } from "../Text";

async function renderWithKeyboard(window: WindowName) {
  await setWindow(window);
  await render(<Sheet isVisible title="Your name" footer={<Text>Save</Text>} onClose={() => {}} />);
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", {}));
}

test("the keyboard leaves the header in portrait", async () => {
  await renderWithKeyboard("portrait");
  expect(screen.getByText("Your name")).toBeOnTheScreen();
});

test("the keyboard hides the header, but not the footer, on a phone in landscape", async () => {
  await renderWithKeyboard("landscape");
  expect(screen.queryByText("Your name")).toBeNull();
  expect(screen.getByText("Save")).toBeOnTheScreen();
});

test("the header returns when the keyboard closes", async () => {
  await renderWithKeyboard("landscape");
  await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(screen.getByText("Your name")).toBeOnTheScreen();
});
