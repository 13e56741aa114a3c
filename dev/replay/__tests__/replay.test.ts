import example from "../example.json";
import { playReplay } from "../playReplay";
import { parseReplay } from "../replayFile";

function parseExample(changes = {}) {
  return parseReplay(JSON.stringify({ ...example, ...changes }));
}

function createLesson(noteChanges: object) {
  return { ...example.lesson, notes: [{ ...example.lesson.notes[0], ...noteChanges }] };
}

test("the example is graded from its MIDI bytes", () => {
  expect(playReplay(parseExample())).toMatchObject({
    accuracy: 81.25,
    stars: 1,
    isPassed: true,
    counts: { perfect: 6, early: 1, late: 0, missed: 1, extra: 0 },
    strayCount: 1,
    falseTriggerCount: 1,
    worstBarNumber: 2,
  });
});

test("an unknown source name gets the default map, which lacks the example's cymbal edges", () => {
  const replay = parseExample({ source: { name: "Interface", transport: "usb" } });

  expect(playReplay(replay).strayCount).toBe(3);
});

test.each([
  ["profile", { profile: "hard" }],
  ["tempoPct", { tempoPct: 0 }],
  ["source", { source: undefined }],
  ["packets[0].bytes", { packets: [{ timestampMs: 0, bytes: "99266" }] }],
  ["lesson.notes", { lesson: { ...example.lesson, notes: [] } }],
  ["lesson.notes[0].voice", { lesson: createLesson({ voice: "gong" }) }],
  ["lesson.notes[0].bar", { lesson: createLesson({ bar: 3 }) }],
  ["lesson.notes[0].tick", { lesson: createLesson({ tick: 1440 }) }],
])("an invalid %s is named", (field, changes) => {
  expect(() => parseExample(changes)).toThrow(`${field}: `);
});
