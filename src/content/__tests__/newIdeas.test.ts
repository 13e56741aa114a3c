import { TICKS_PER_QUARTER } from "@/domain/lesson/meter";
import type { Note, Pattern } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";

import { getCourse, getLesson, LESSON_IDS } from "../catalog";
import { isFillNote, playWithoutNotes } from "./lessonAnalysis";

type NoteMatcher = (note: Note, pattern: Pattern) => boolean;

const SYLLABLES_BY_TICK: Record<number, string> = {
  0: "",
  120: "e",
  160: "trip",
  240: "&",
  320: "let",
  360: "a",
};

function matchVoices(...voices: DrumVoice[]): NoteMatcher {
  return (note) => voices.includes(note.voice);
}

/** `counts` are positions such as "2" and "3&", or syllables such as "e" that match on any beat. */
function matchCounts(voice: DrumVoice, ...counts: string[]): NoteMatcher {
  return (note) => {
    const beat = Math.floor(note.tick / TICKS_PER_QUARTER) + 1;
    const syllable = SYLLABLES_BY_TICK[note.tick % TICKS_PER_QUARTER];
    return (
      note.voice === voice &&
      counts.some((count) => count === syllable || count === `${beat}${syllable}`)
    );
  };
}

const NEW_NOTES_BY_LESSON: Record<string, NoteMatcher> = {
  "pulse-01": matchVoices("snare"),
  "pulse-02": matchVoices("kick"),
  "pulse-03": matchVoices("hhClosed"),
  "pulse-04": matchVoices("kick"),
  "pulse-05": matchCounts("hhClosed", "&"),
  "pulse-07": matchCounts("snare", "&"),
  "pulse-08": matchCounts("snare", "&"),
  "pulse-10": matchVoices("tom1", "tom2", "floorTom"),
  "pulse-11": matchVoices("crash"),

  "backbeats-01": matchCounts("kick", "2", "4"),
  "backbeats-02": matchCounts("kick", "3&"),
  "backbeats-03": matchCounts("kick", "2&"),
  "backbeats-04": matchCounts("kick", "4&"),
  "backbeats-05": matchCounts("kick", "&"),
  "backbeats-06": matchCounts("snare", "3"),
  "backbeats-07": matchCounts("snare", "1", "3"),
  "backbeats-08": matchCounts("snare", "2&"),
  "backbeats-09": matchVoices("ride"),
  "backbeats-10": matchVoices("crossStick"),
  "backbeats-11": isFillNote,

  "hands-01": (note, { notes }) =>
    note.sticking === "L" &&
    !notes.some(
      ({ bar, tick, voice }) => voice === "snare" && bar === note.bar && tick === note.tick - 240,
    ),
  "hands-02": matchCounts("snare", "e", "a"),
  "hands-03": matchCounts("snare", "e", "a"),
  "hands-04": matchCounts("snare", "a"),
  "hands-05": matchCounts("snare", "e"),
  "hands-06": matchCounts("snare", "a"),
  "hands-07": matchCounts("snare", "e", "a"),
  "hands-11": matchVoices("rimshot"),

  "hihat-02": matchCounts("hhClosed", "&"),
  "hihat-03": matchVoices("hhPedal"),
  "hihat-04": matchVoices("hhPedal"),
  "hihat-05": matchCounts("hhOpen", "4&"),
  "hihat-06": matchCounts("hhOpen", "1&", "3&"),
  "hihat-07": matchVoices("hhOpen"),
  "hihat-08": matchCounts("hhClosed", "e", "a"),
  "hihat-09": matchCounts("snare", "2", "4"),
  "hihat-10": matchCounts("hhClosed", "a"),
  "hihat-11": matchVoices("rideBell"),

  "kick-01": matchCounts("kick", "&"),
  "kick-02": matchCounts("kick", "2&", "3&"),
  "kick-03": matchCounts("kick", "a"),
  "kick-04": matchCounts("kick", "e"),
  "kick-05": matchCounts("kick", "2a", "4a"),
  "kick-06": matchCounts("kick", "e"),
  "kick-07": matchCounts("kick", "a"),
  "kick-08": matchCounts("kick", "1a", "3a"),
  "kick-09": matchCounts("snare", "2a"),
  "kick-10": (note) => note.tick === 1680 && note.voice !== "hhClosed",
  "kick-11": (note) => note.ghost === true,

  "threes-02": matchCounts("hhClosed", "&"),
  "threes-03": isFillNote,
  "threes-05": (note) => note.voice === "snare" && note.tick === 720,
  "threes-06": (note) => note.voice === "kick" && note.tick === 1200,
  "threes-07": matchCounts("snare", "trip", "let"),
  "threes-08": matchCounts("hhClosed", "trip", "let"),
  "threes-09": matchCounts("hhClosed", "let"),
  "threes-10": matchCounts("kick", "let"),
  "threes-11": isFillNote,

  "bossa-01": matchCounts("kick", "&"),
  "bossa-02": matchCounts("hhClosed", "&"),
  "bossa-03": matchVoices("crossStick"),
  "bossa-04": matchVoices("crossStick"),
  "bossa-05": matchVoices("crossStick"),
  "bossa-06": matchVoices("crossStick"),
  "bossa-07": matchVoices("crossStick"),
  "bossa-08": matchVoices("crossStick"),
  "bossa-09": matchVoices("hhPedal"),
  "bossa-10": matchVoices("hhPedal"),
  "bossa-11": matchCounts("crossStick", "1&", "3", "4&"),
};

/** Their new idea is a rest, a sticking, an accent or a meter, not a set of notes. */
const TECHNIQUE_LESSON_IDS = [
  "pulse-06",
  "pulse-09",
  "hands-08",
  "hands-09",
  "hands-10",
  "hihat-01",
  "threes-01",
  "threes-04",
];

const FILL_LESSON_IDS = getCourse("fills").lessonIds;

test("every lesson before a course's piece has its new idea listed", () => {
  const listedIds = [
    ...Object.keys(NEW_NOTES_BY_LESSON),
    ...TECHNIQUE_LESSON_IDS,
    ...FILL_LESSON_IDS,
  ];

  expect(LESSON_IDS.filter((id) => getLesson(id).order < 12 && !listedIds.includes(id))).toEqual(
    [],
  );
});

test.each(Object.entries(NEW_NOTES_BY_LESSON))(
  "leaving out the new notes of %s costs a star",
  (lessonId, isNewNote) => {
    expect(playWithoutNotes(getLesson(lessonId), isNewNote).stars).toBeLessThan(3);
  },
);

describe.each(FILL_LESSON_IDS.map(getLesson))("$id", (lesson) => {
  const fillNotes = lesson.notes.filter((note) => isFillNote(note, lesson));

  test("has over a third of its notes in fills", () => {
    expect(fillNotes.length / lesson.notes.length).toBeGreaterThan(1 / 3);
  });

  test("cannot be passed without its fills", () => {
    expect(playWithoutNotes(lesson, isFillNote).failureReason).toBe("lowAccuracy");
  });

  test("ends each fill on a written beat 1", () => {
    const barsWithDownbeat = lesson.notes.filter((note) => note.tick === 0).map((note) => note.bar);

    expect(fillNotes.filter((note) => !barsWithDownbeat.includes(note.bar + 1))).toEqual([]);
  });
});
