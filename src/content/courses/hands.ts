import type { CourseSource } from "../types";

export const HANDS_COURSE: CourseSource = {
  id: "hands",
  title: "Hands and Reading",
  focus: "rudiments",
  achievement:
    "You can read the common sixteenth-note rhythms at sight, and play singles, doubles and paradiddles with accents.",
  previewLessonOrder: 4,
  lessons: [
    {
      title: "Off the Beat",
      focus: "eighth rests",
      bpm: 75,
      idea: "Rest on the number and play only its “and”. A note between two clicks is called an off-beat, and it gives a rhythm its bounce.",
      counting:
        "Count “1 and 2 and 3 and 4 and”, and whisper each number that has a rest. The left hand plays every “and”.",
      mistake:
        "An off-beat slides early, towards the click before it. Play the rest in the air with your right hand, then let the left follow.",
      steps: `
        snare | rl rl .l r. | rl .l rl r. | rl .l .l r. | r. .l r. .. |

        snare | rl .l rl .l | .l r. .l r. | .l .l .l rl | rl .l r. .. |
        kick  | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. .. |
      `,
    },
    {
      title: "One E And A",
      focus: "sixteenth notes",
      bpm: 60,
      idea: "Split each eighth in two and you have sixteenths: four even notes to a beat. Play them as single strokes, with your right hand on every click.",
      counting:
        "Count “1 e and a, 2 e and a”, said “one ee and uh”. The right hand has the number and the “and”; the left has “e” and “a”.",
      mistake:
        "The four notes bunch up and leave a hole before the next click. Spread them across the whole beat.",
      newSymbols: ["sixteenthNotes"],
      steps: `
        snare | rlrl r... rlrl r... | rlrl rlrl r... .... | r... rlrl r... rlrl | rlrl rlrl rlrl r... |

        snare | rlrl rlrl rlrl rlrl | rlrl r... rlrl r... | rlrl rlrl rlrl rlrl | rlrl rlrl r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "Three Gears",
      focus: "switching subdivision",
      bpm: 65,
      previewBar: 5,
      idea: "One, two or four notes to a beat: quarters, eighths and sixteenths. Shift up and down between them. No beam, one beam or two tells you the gear.",
      counting:
        "Keep “1 e and a” running in your head in every gear, and play only the syllables that are written.",
      mistake:
        "Shifting down is the hard part: the eighths after sixteenths come out too fast. Let your strokes grow taller as they slow.",
      steps: `
        snare | r. l. r. l. | rl rl rl rl | rlrl rlrl rlrl rlrl | rl rl r. l. |

        snare | r.l. rlrl r... l... | rlrl r.l. rlrl r.l. | r... l... r.l. rlrl | rlrl r.l. r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... x... .... |
      `,
    },
    {
      title: "One And-A",
      focus: "eighth, two sixteenths",
      bpm: 70,
      idea: "Take four sixteenths and leave out the “e”. What remains is long, short-short. Each hand keeps the notes it had, so the sticking is right, right-left.",
      counting: "Count “1, and-a 2, and-a”. It sounds like “straw-ber-ry”.",
      mistake: "The three notes even out into equal lengths. Hold the first for half of the beat.",
      newSymbols: ["eighthAndSixteenths"],
      steps: `
        snare | r.rl r... r.rl r... | r.rl r.rl r... .... | rlrl r.rl rlrl r.rl | r.rl r.rl r.rl r... |

        snare | r... r.rl r... r.rl | r.rl rlrl r... .... | r.rl r.rl r.rl rlrl | r.rl r.rl r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "One-E-And",
      focus: "two sixteenths, eighth",
      bpm: 70,
      idea: "This time leave out the “a”, for short-short, long: right-left-right. The second half mixes it with the last lesson’s rhythm.",
      counting: "Count “1-e-and, 2-e-and”. It sounds like “co-co-nut”.",
      mistake:
        "The two rhythms look alike. Find the double beam: that is the side with the quick notes.",
      newSymbols: ["sixteenthsAndEighth"],
      steps: `
        snare | rlr. r... rlr. r... | rlr. rlr. r... .... | rlrl rlr. rlrl rlr. | rlr. rlr. rlr. r... |

        snare | rlr. r.rl rlr. r... | r.rl rlr. r... .... | rlr. rlr. r.rl rlrl | rlr. rlr. r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "Long, Short",
      focus: "dotted eighth",
      bpm: 70,
      previewBar: 2,
      idea: "Play only the first and last sixteenth of the beat. The short note leans into the next click, like a skip in a march.",
      counting: "Count “1 (e and) a 2”. Feel the “a” as the start of the next beat: “a-2, a-3”.",
      mistake:
        "A lazy “a” arrives early and turns the march into a swing. Count the two silent sixteenths.",
      newSymbols: ["dottedEighth"],
      steps: `
        snare | rlrl r..l r... .... | r..l r... r..l r... | r.rl r..l r.rl r..l | r..l r..l r... .... |

        snare | r... r..l r... r..l | r..l rlr. r..l r... | r..l r..l r..l rlrl | r... r..l r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "Short, Long, Short",
      focus: "leaving out the &",
      bpm: 65,
      previewBar: 2,
      idea: "Leave out the “and”, so that the long note sits in the middle of the beat: right-left, left. Stressing a weak spot like this is called syncopation.",
      counting: "Count “1 e (and) a 2”. Your right hand plays the silent “and” in the air.",
      mistake:
        "The last note slips forward onto the “and”. It belongs right next to the following click.",
      newSymbols: ["sixteenthEighthSixteenth"],
      steps: `
        snare | rlrl rl.l r... .... | rl.l r... rl.l r... | rlrl rl.l rlrl rl.l | rl.l rl.l r... .... |

        snare | rl.l rlr. rl.l r... | r.rl rl.l r... .... | rl.l rl.l r..l rlrl | rl.l rl.l r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "Faster Doubles",
      focus: "RRLL in sixteenths",
      bpm: 65,
      idea: "Fit right-right-left-left into one beat. This is the double-stroke roll, slowed down. In the second half it alternates with singles, and a listener should not hear the join.",
      counting:
        "Count “1 e and a”. One hand has “1 e” and the other has “and a”. Only the second roll of bar 1 starts with the left.",
      mistake:
        "A loose bounce squeezes each pair together. Close your fingers to place the second note.",
      steps: `
        snare | rrll r... llrr l... | rrll rrll r... l... | rrll rrll rrll rrll | rrll rrll r... .... |

        snare | rlrl rlrl rrll rrll | rlrl rrll r... l... | rrll rrll rrll rrll | r.l. rrll r... .... |
        kick  | x... .... x... .... | x... .... x... .... | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "Loud and Soft",
      focus: "accents",
      bpm: 70,
      previewBar: 3,
      idea: "An accent is a louder note. Make it with height, not force: start accents with the stick raised, and everything else just above the head.",
      counting:
        "Count aloud and lean on the accented syllables: “ONE and TWO and”, then “ONE e and a”.",
      mistake:
        "The note after an accent comes out loud too. Stop the stick low as soon as the accent lands.",
      newSymbols: ["accent"],
      steps: `
        snare | Rl Rl Rl Rl | rL rL rL R. | Rl rL rl Rl | Rl rL R. .. |

        snare | Rlrl Rlrl Rlrl Rlrl | rlRl rlRl rlRl R... | Rlrl rlRl rlrl Rlrl | Rlrl RlRl R... .... |
      `,
    },
    {
      title: "Paradiddle",
      focus: "RLRR LRLL",
      bpm: 70,
      previewBar: 5,
      idea: "Two singles and a double: right-left-right-right, then left-right-left-left. The lead changes hands each time. Learn it in eighths, then double the speed.",
      counting: "Say “PA-ra-did-dle”, one syllable to a note, with the accent on “PA”.",
      mistake:
        "The double gets rushed on the way to the accent. Keep it low and even, and raise the other stick meanwhile.",
      steps: `
        snare | Rl rr Lr ll | Rl rr Lr ll | Rlrr L... Rlrr L... | Rlrr Lrll R... L... |

        snare | Rlrr Lrll Rlrr Lrll | Rl rr Lr ll | Rlrr Lrll Rlrr Lrll | Rlrr Lrll R... .... |
        kick  | x... .... x... .... | x. .. x. .. | x... x... x... x... | x... x... x... .... |
      `,
    },
    {
      title: "Crack the Rim",
      focus: "rimshot",
      bpm: 80,
      idea: "Lower your hand until the stick hits the head and the rim at the same moment. That crack is a rimshot, the backbeat that cuts through a loud band.",
      counting:
        "Count eighths. The rimshots fall on 2 and 4, first among plain snare notes and then in a beat.",
      mistake:
        "Hitting harder doesn’t help; the angle does. Rest the stick on head and rim together, and remember that hand height.",
      newSymbols: ["rimshot"],
      steps: `
        rimshot  | .. l. .. l. | .. r. .. r. | .. r. .. r. | .... r... .... r... |
        snare    | r. .. r. .. | rl .. rl .. | rl .l rl .l | rlrl .... rlrl .... |

        crash    |             |             |                     | x. .. x. .. |
        hhClosed | xx xx xx xx | xx xx xx xx | x.x. x.x. .... .... |             |
        rimshot  | .. x. .. x. | .. x. .. x. | .... x... .... r.l. | .. x. .. .. |
        snare    |             |             | .... .... rlrl .... |             |
        kick     | x. .. x. .. | x. .. xx .. | x... .... .... .... | x. .. x. .. |
      `,
    },
    {
      title: "Snare Solo",
      focus: "reading without repeats",
      bpm: 75,
      previewBar: 14,
      idea: "Sixteen bars, and no two alike. This march uses every rhythm of the course, so you can’t learn it by ear in one go: you have to read.",
      counting:
        "Count sixteenths throughout. Read each beat as one word, and look one beat ahead of your hands.",
      mistake:
        "Going back for a missed note loses the next three. Let it go, and join in at the next click.",
      steps: `
        snare   | R... r.rl R... r.rl | R... rlr. R... .... | R... r..l R... r..l | rlr. rlrl R... .... |

        snare   | r.l. ..l. r.l. rlrl | rl .l .l R. | rl.l R... rl.l R... | r.rl rlr. R... .... |

        snare   | rrll R... llrr L... | rrll rrll R... L... | Rlrr Lrll R.l. r.l. | Rlrr Lrll R... .... |

        rimshot |                     |                     | .... r... .... r.l. | .... .... r... .... |
        snare   | Rlrl rlRl rlrl Rlrl | r..l rl.l r.rl rlr. | rlrl .... rlrl .... | rlrl r..l .... .... |
      `,
    },
  ],
};
