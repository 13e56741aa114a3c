import { screen } from "@testing-library/react-native";

/** Returns the view that emits the drag events of the slider named `label`. */
export function getNativeSlider(label: string) {
  const [slider] = screen.getByLabelText(label).queryAll((node) => node.type === "RNCSlider");
  if (!slider) throw new Error(`No RNCSlider inside the view labelled "${label}"`);
  return slider;
}
