import type { PreparedHit } from "../kitInput";
import { matchHits, type MatchRules, type TimedNote } from "../matchHits";

type TestNote = Partial<TimedNote>;
type TestHit = Partial<PreparedHit>;

/** Returns each note's offset and the index of its hit, or null for an unmatched note. */
function listMatches(notes: TestNote[], hits: TestHit[], rules: Partial<MatchRules> = {}) {
  const timedNotes = notes.map((note): TimedNote => ({ voice: "snare", timeMs: 0, ...note }));
  const preparedHits = hits.map((hit, arrivalIndex): PreparedHit => ({
    voice: "snare",
    timeMs: 0,
    velocity: 100,
    source: "midi",
    isFalseTriggerCandidate: false,
    arrivalIndex,
    ...hit,
  }));
  const { matchesByNote } = matchHits(timedNotes, preparedHits, {
    profile: "standard",
    substitutes: {},
    ...rules,
  });
  return timedNotes.map((note) => {
    const match = matchesByNote.get(note);
    return match ? { offsetMs: match.offsetMs, hitIndex: preparedHits.indexOf(match.hit) } : null;
  });
}

function isMatched(note: TestNote, hit: TestHit, rules?: Partial<MatchRules>) {
  return listMatches([note], [hit], rules)[0] !== null;
}

describe.each([
  ["easy", 150],
  ["standard", 100],
  ["expert", 60],
] as const)("the %s window", (profile, limitMs) => {
  test(`includes ${limitMs} ms on both sides`, () => {
    expect(isMatched({}, { timeMs: -limitMs }, { profile })).toBe(true);
    expect(isMatched({}, { timeMs: limitMs }, { profile })).toBe(true);
  });

  test("excludes 0.001 ms more", () => {
    expect(isMatched({}, { timeMs: -limitMs - 0.001 }, { profile })).toBe(false);
    expect(isMatched({}, { timeMs: limitMs + 0.001 }, { profile })).toBe(false);
  });
});

test("an offset is rounded to 0.001 ms before it is compared", () => {
  expect(listMatches([{ timeMs: 0 }], [{ timeMs: 100.0004 }])).toEqual([
    { offsetMs: 100, hitIndex: 0 },
  ]);
});

test("an omitted note does not take the hit of the next note", () => {
  const matches = listMatches([{ timeMs: 0 }, { timeMs: 90 }], [{ timeMs: 85 }]);

  expect(matches).toEqual([null, { offsetMs: -5, hitIndex: 0 }]);
});

test("an added hit does not shift the later matches", () => {
  const matches = listMatches(
    [{ timeMs: 0 }, { timeMs: 90 }],
    [{ timeMs: 2 }, { timeMs: 50 }, { timeMs: 93 }],
  );

  expect(matches).toEqual([
    { offsetMs: 2, hitIndex: 0 },
    { offsetMs: 3, hitIndex: 2 },
  ]);
});

test("simultaneous notes are matched independently", () => {
  const notes: TestNote[] = [
    { voice: "kick", timeMs: 0 },
    { voice: "crash", timeMs: 0 },
  ];
  const hits: TestHit[] = [
    { voice: "crash", timeMs: -8 },
    { voice: "kick", timeMs: 6 },
  ];

  expect(listMatches(notes, hits).map((match) => match?.offsetMs)).toEqual([6, -8]);
});

describe("voices", () => {
  test.each([
    ["tom1", "floorTom"],
    ["hhOpen", "hhClosed"],
  ] as const)("a %s note accepts a %s hit on Easy only", (noteVoice, hitVoice) => {
    expect(isMatched({ voice: noteVoice }, { voice: hitVoice }, { profile: "easy" })).toBe(true);
    expect(isMatched({ voice: noteVoice }, { voice: hitVoice })).toBe(false);
  });

  test.each([
    ["snare", "kick"],
    ["hhClosed", "hhPedal"],
  ] as const)("a %s note does not accept a %s hit on Easy", (noteVoice, hitVoice) => {
    expect(isMatched({ voice: noteVoice }, { voice: hitVoice }, { profile: "easy" })).toBe(false);
  });

  const rules: Partial<MatchRules> = { substitutes: { rideBell: ["ride"] } };

  test("a voice that the kit lacks accepts its substitute", () => {
    expect(isMatched({ voice: "rideBell" }, { voice: "ride" }, rules)).toBe(true);
  });

  test("a substitute works in one direction", () => {
    expect(isMatched({ voice: "ride" }, { voice: "rideBell" }, rules)).toBe(false);
  });

  test("substitutes do not apply to pads", () => {
    expect(isMatched({ voice: "rideBell" }, { voice: "ride", source: "pad" }, rules)).toBe(false);
  });
});

describe("the order of pairs", () => {
  const easy: Partial<MatchRules> = { profile: "easy" };

  test("a false-trigger candidate loses to a more distant hit", () => {
    const hits = [{ timeMs: -60 }, { timeMs: 0, isFalseTriggerCandidate: true }];

    expect(listMatches([{ timeMs: 0 }], hits)).toEqual([{ offsetMs: -60, hitIndex: 0 }]);
  });

  test("a hit halfway between two notes goes to the earlier note", () => {
    const matches = listMatches([{ timeMs: 0 }, { timeMs: 80 }], [{ timeMs: 40 }]);

    expect(matches).toEqual([{ offsetMs: 40, hitIndex: 0 }, null]);
  });

  test("a note halfway between two hits takes the earlier hit", () => {
    const matches = listMatches([{ timeMs: 0 }], [{ timeMs: -40 }, { timeMs: 40 }]);

    expect(matches).toEqual([{ offsetMs: -40, hitIndex: 0 }]);
  });

  test("the exact voice comes before another of its group", () => {
    const notes: TestNote[] = [
      { voice: "tom1", timeMs: 0 },
      { voice: "tom2", timeMs: 0 },
    ];

    expect(listMatches(notes, [{ voice: "tom2", timeMs: 0 }], easy)).toEqual([
      null,
      { offsetMs: 0, hitIndex: 0 },
    ]);
  });

  test("tied notes are taken in voice order", () => {
    const notes: TestNote[] = [
      { voice: "tom2", timeMs: 0 },
      { voice: "tom1", timeMs: 0 },
    ];

    expect(listMatches(notes, [{ voice: "floorTom", timeMs: 0 }], easy)).toEqual([
      null,
      { offsetMs: 0, hitIndex: 0 },
    ]);
  });

  test("tied hits are taken in voice order", () => {
    const hits: TestHit[] = [
      { voice: "floorTom", timeMs: 0 },
      { voice: "tom2", timeMs: 0 },
    ];

    expect(listMatches([{ voice: "tom1", timeMs: 0 }], hits, easy)[0]?.hitIndex).toBe(1);
  });

  test("identical hits are taken in arrival order", () => {
    const hits = [
      { timeMs: 0, arrivalIndex: 7 },
      { timeMs: 0, arrivalIndex: 6 },
    ];

    expect(listMatches([{ timeMs: 0 }], hits)[0]?.hitIndex).toBe(1);
  });
});
