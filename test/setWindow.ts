import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const WINDOW_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

export type WindowName = keyof typeof WINDOW_SIZES;

export async function setWindow(name: WindowName) {
  const window = { ...WINDOW_SIZES[name], scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window }));
}
