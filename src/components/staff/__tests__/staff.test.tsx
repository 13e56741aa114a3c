import { fireEvent, render, screen } from "@testing-library/react-native";

import type { BarGrades } from "@/domain/grading/types";
import type { Pattern } from "@/domain/lesson/types";
import { parsePattern } from "@test/patterns";
import { reportLayout } from "@test/renderApp";

import { BarDrawing, DrumKey, StaffBar, StaffPreview, StaffSheet } from "..";

// The real component, wrapped so that its renders are recorded.
jest.mock("../BarDrawing", () => ({
  BarDrawing: jest.fn(jest.requireActual("../BarDrawing").BarDrawing),
}));

const TWO_BARS = parsePattern("snare | . x . x | |\n kick | x . x . | |");

function BothBars({ pattern }: { pattern: Pattern }) {
  return [1, 2].map((bar) => (
    <StaffBar key={bar} pattern={pattern} bar={bar} width={320} height={120} />
  ));
}

function listLabels(role: string): string[] {
  return screen
    .queryAllByRole(role)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}

test("a graded bar states its grades", async () => {
  const grades: BarGrades = {
    notes: [
      { tick: 0, voice: "kick", grade: "perfect", offsetMs: 4 },
      { tick: 480, voice: "snare", grade: "late", offsetMs: 60 },
    ],
    extras: [{ tick: 700, voice: "tom1" }],
  };

  await render(<StaffBar pattern={TWO_BARS} bar={1} grades={grades} width={320} height={120} />);

  expect(listLabels("img")).toEqual(["Bar 1: Kick perfect, Snare late, Tom 1 extra"]);
});

test("an edit redraws only its own bar", async () => {
  await render(<BothBars pattern={TWO_BARS} />);
  jest.mocked(BarDrawing).mockClear();

  await screen.rerender(
    <BothBars pattern={parsePattern("snare | . x . x | x . . . |\n kick | x . x . | |")} />,
  );

  expect(jest.mocked(BarDrawing).mock.calls.map(([{ layout }]) => layout.bar.number)).toEqual([2]);
});

test("a bar of sixteenths with every grade has at most 24 SVG elements", async () => {
  const pattern = parsePattern("hhOpen | Xxxx xxxx xxxx xxxx |\n snare | rlrl gggg xxxx xxxx |");
  const noteGrades = ["perfect", "early", "late", "missed"] as const;
  const grades: BarGrades = {
    notes: noteGrades.flatMap((grade, step) =>
      pattern.notes
        .filter(({ tick }) => tick === step * 120)
        .map((note) => ({ ...note, grade, offsetMs: 0 })),
    ),
    extras: [
      { tick: 700, voice: "tom1" },
      { tick: 900, voice: "ride" },
    ],
  };

  await render(
    <StaffBar
      pattern={pattern}
      bar={1}
      grades={grades}
      width={320}
      height={200}
      hasClef
      hasCounting
      hasSticking
      hasTimingStrip
    />,
  );

  const elementCount = screen.container.queryAll(({ type }) => type.startsWith("RNSVG")).length;
  expect(elementCount).toBeGreaterThan(noteGrades.length);
  expect(elementCount).toBeLessThanOrEqual(24);
});

test("screen readers skip a preview without a label", async () => {
  await render(<StaffPreview pattern={TWO_BARS} height={60} />);
  await reportLayout();

  expect(
    screen.getByLabelText("Bar 1: Kick, Snare", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(listLabels("img")).toEqual([]);
});

test("a sheet shows every bar", async () => {
  await render(<StaffSheet pattern={TWO_BARS} />);
  await reportLayout();

  expect(listLabels("img")).toEqual(["Bar 1: Kick, Snare", "Bar 2: rest"]);
});

test("the drum key lists all 13 voices, the lesson's first", async () => {
  await render(<DrumKey voices={["kick"]} onPlayVoice={jest.fn()} />);

  expect(listLabels("button")).toHaveLength(13);
  expect(listLabels("button")[0]).toBe("Play Kick. Bottom space, stem down");
});

test("a tap in the drum key plays that voice", async () => {
  const onPlayVoice = jest.fn();
  await render(<DrumKey onPlayVoice={onPlayVoice} />);

  await fireEvent.press(screen.getByRole("button", { name: /^Play Ride bell/ }));

  expect(onPlayVoice.mock.calls).toEqual([["rideBell"]]);
});
