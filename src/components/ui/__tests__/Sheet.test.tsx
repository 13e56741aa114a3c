import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";

import { Sheet } from "../Sheet";
import { Text } from "../Text";

const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };

async function renderWithKeyboard(window: typeof PORTRAIT_WINDOW) {
  Dimensions.set({ window });
  await render(<Sheet isVisible title="Your name" footer={<Text>Save</Text>} onClose={() => {}} />);
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", {}));
}

test("the keyboard leaves the header in portrait", async () => {
  await renderWithKeyboard(PORTRAIT_WINDOW);
  expect(screen.getByText("Your name")).toBeOnTheScreen();
});

test("the keyboard hides the header, but not the footer, on a phone in landscape", async () => {
  await renderWithKeyboard(LANDSCAPE_WINDOW);
  expect(screen.queryByText("Your name")).toBeNull();
  expect(screen.getByText("Save")).toBeOnTheScreen();
});

test("the header returns when the keyboard closes", async () => {
  await renderWithKeyboard(LANDSCAPE_WINDOW);
  await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(screen.getByText("Your name")).toBeOnTheScreen();
});
