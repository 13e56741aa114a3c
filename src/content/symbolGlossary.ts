import type { NotationSymbol } from "@/domain/notation/symbols";

/** How a lesson's introduction explains each symbol where it first appears. */
export const SYMBOL_GLOSSARY: Record<NotationSymbol, { name: string; meaning: string }> = {
  percussionClef: {
    name: "The drum staff",
    meaning:
      "Five lines, read from left to right. The two thick strokes mean drums. Thin barlines cut the music into bars.",
  },
  "4/4": { name: "Four-four time", meaning: "Every bar has four beats." },
  "3/4": { name: "Three-four time", meaning: "Every bar has three beats." },
  "6/8": {
    name: "Six-eight time",
    meaning: "Every bar has six eighths, beamed as two beats of three.",
  },

  kick: {
    name: "Kick",
    meaning: "In the bottom space. Stems point down for feet and up for hands.",
  },
  snare: {
    name: "Snare",
    meaning:
      "The height of a note tells you the drum. The snare, between your knees, is in the second space from the top.",
  },
  rimshot: { name: "Rimshot", meaning: "A snare note with a slash through it." },
  crossStick: { name: "Cross-stick", meaning: "A cross in the snare’s space." },
  hhClosed: {
    name: "Hi-hat",
    meaning:
      "Cymbals are crosses. The hi-hat sits on top of the staff. Hold its pedal down with your left foot.",
  },
  hhOpen: {
    name: "Open hi-hat",
    meaning: "A small circle above the note: lift your left foot as you hit it.",
  },
  hhPedal: {
    name: "Hi-hat pedal",
    meaning: "A cross below the staff, played with the left foot and no stick.",
  },
  tom1: { name: "Tom 1", meaning: "The smallest tom, in the top space." },
  tom2: { name: "Tom 2", meaning: "The middle tom, on the second line from the top." },
  floorTom: { name: "Floor tom", meaning: "The lowest tom, in the space below the snare." },
  crash: {
    name: "Crash",
    meaning: "The highest cross, on a short line of its own above the staff.",
  },
  ride: { name: "Ride", meaning: "A cross on the top line, just below the hi-hat." },
  rideBell: { name: "Ride bell", meaning: "A diamond on the ride’s line." },

  quarterNote: { name: "Quarter note", meaning: "A head with a plain stem. It lasts one beat." },
  eighthNotes: { name: "Eighth notes", meaning: "Joined by one beam. Each lasts half a beat." },
  eighthNote: {
    name: "Single eighth note",
    meaning: "With no neighbour to share a beam, an eighth has a flag.",
  },
  sixteenthNotes: {
    name: "Sixteenth notes",
    meaning: "Joined by two beams. Four of them fill a beat.",
  },
  sixteenthNote: {
    name: "Single sixteenth note",
    meaning: "Two flags take the place of two beams.",
  },
  eighthAndSixteenths: {
    name: "Eighth and two sixteenths",
    meaning: "Count the beams on each stem: one, two, two. Say “1, and-a”.",
  },
  sixteenthsAndEighth: {
    name: "Two sixteenths and an eighth",
    meaning: "The double beam comes first. Say “1-e-and”.",
  },
  sixteenthEighthSixteenth: {
    name: "Sixteenth, eighth, sixteenth",
    meaning: "The outer notes each have a stub of second beam. Say “1-e, a”.",
  },
  dottedEighth: {
    name: "Dotted eighth",
    meaning:
      "A dot makes a note half as long again, so this one lasts three sixteenths. A stub of beam marks the fourth.",
  },
  dottedQuarter: {
    name: "Dotted quarter",
    meaning: "It lasts three eighths: one whole beat of 6/8.",
  },
  triplet: {
    name: "Triplet",
    meaning: "The 3 means that these three notes share one beat equally.",
  },
  tripletBracket: {
    name: "Triplet bracket",
    meaning:
      "The bracket shows which notes and rests belong to one triplet. Here you rest for two thirds of the beat and play the “let”.",
  },
  shuffle: { name: "Shuffle", meaning: "A triplet with a rest in the middle." },

  wholeRest: {
    name: "Whole rest",
    meaning: "A block hanging from a line: a whole bar of silence.",
  },
  halfRest: { name: "Half rest", meaning: "A block sitting on a line: two beats of silence." },
  quarterRest: { name: "Quarter rest", meaning: "One beat of silence. Count it, but don’t play." },
  eighthRest: { name: "Eighth rest", meaning: "One hook: half a beat of silence." },
  sixteenthRest: {
    name: "Sixteenth rest",
    meaning: "Two hooks: silence for one sixteenth. Come in on the “e”.",
  },
  dottedEighthRest: {
    name: "Dotted eighth rest",
    meaning: "Silence for three sixteenths. Come in on the “a”.",
  },
  dottedQuarterRest: { name: "Dotted quarter rest", meaning: "Silence for one whole beat of 6/8." },

  sharedStem: { name: "Two notes on one stem", meaning: "Play both at the same moment." },
  sticking: {
    name: "Sticking",
    meaning:
      "R is your right hand and L your left. If you lead with your left, swap them in every lesson.",
  },
  accent: { name: "Accent", meaning: "Play this note louder than those around it." },
  ghostNote: { name: "Ghost note", meaning: "A note in brackets is played very softly." },
  hiHatClosing: {
    name: "Close the hi-hat",
    meaning: "A plus sign: press the pedal down as you play this note.",
  },
};
