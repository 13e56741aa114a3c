import { act, fireEvent } from "@testing-library/react-native";
import { Pressable } from "react-native-gesture-handler";

import { BarDrawing } from "@/components/staff/BarDrawing";
import { GRID_ROWS } from "@/domain/composition/grid";
import { pressButton } from "@test/pressButton";

import { getCell, renderCompose } from "./renderCompose";

// The real components, wrapped so that their renders are recorded.
// Each snare and ride cell renders one Pressable.
jest.mock("react-native-gesture-handler", () => {
  const actual = jest.requireActual("react-native-gesture-handler");
  const value = jest.fn((props) => <actual.Pressable {...props} />);
  return Object.create(actual, { Pressable: { value } });
});
jest.mock("@/components/staff/BarDrawing", () => ({
  BarDrawing: jest.fn(jest.requireActual("@/components/staff/BarDrawing").BarDrawing),
}));

const BAR_MS = 2000;

const FULL_GRID = {
  bpm: 120,
  bars: 8,
  cells: GRID_ROWS.flatMap(([voice]) =>
    Array.from({ length: 8 * 16 }, (_, step) => ({ step, voice, accent: false })),
  ),
};

function listRenderedCells() {
  return jest.mocked(Pressable).mock.calls.map(([props]) => props.accessibilityLabel);
}

function listRenderedBars() {
  return jest.mocked(BarDrawing).mock.calls.map(([{ layout }]) => layout.bar.number);
}

function clearRenders() {
  jest.mocked(Pressable).mockClear();
  jest.mocked(BarDrawing).mockClear();
}

test.each(["portrait", "tablet"] as const)(
  "a tap on a full 8-bar grid renders one cell and one bar of the staff in the %s window",
  async (window) => {
    await renderCompose({ draft: FULL_GRID, window });
    clearRenders();

    await fireEvent.press(getCell("Snare, bar 1, count 2"));

    expect(listRenderedCells()).toEqual(["Snare, bar 1, count 2: accent"]);
    expect(listRenderedBars()).toEqual([1]);
  },
);

test("only the cells with a long press attach gesture handlers", async () => {
  clearRenders();

  await renderCompose({ draft: FULL_GRID });

  const drumNames = new Set(listRenderedCells().map((label) => label?.split(",")[0]));
  expect(drumNames).toEqual(new Set(["Ride", "Snare"]));
});

test("the playhead renders no cell in a whole loop", async () => {
  const { services } = await renderCompose({ draft: FULL_GRID });
  clearRenders();

  await pressButton("Play");
  for (let barIndex = 0; barIndex <= FULL_GRID.bars; barIndex++) {
    await act(async () => services.clock.advanceBy(BAR_MS));
  }

  expect(listRenderedBars()).toEqual([2, 3, 4, 5, 6, 7, 8, 1]);
  expect(listRenderedCells()).toEqual([]);
});
