import { fireEvent, render, screen } from "@testing-library/react-native";

import { Slider } from "../Slider";

test.each([
  { actionName: "increment", value: 50, expected: 60 },
  { actionName: "decrement", value: 50, expected: 40 },
  { actionName: "increment", value: 100, expected: 100 },
  { actionName: "decrement", value: 10, expected: 10 },
])(
  "a screen reader's $actionName from $value commits $expected",
  async ({ actionName, value, expected }) => {
    const onCommit = jest.fn();
    await render(
      <Slider
        label="Volume"
        value={value}
        valueText={`${value}%`}
        min={10}
        max={100}
        step={10}
        onCommit={onCommit}
      />,
    );

    await fireEvent(screen.getByRole("adjustable", { name: "Volume" }), "accessibilityAction", {
      nativeEvent: { actionName },
    });

    expect(onCommit.mock.calls).toEqual([[expected]]);
  },
);
