import type { CourseSource } from "../types";

export const FILLS_COURSE: CourseSource = {
  id: "fills",
  title: "Sixteenth-Note Fills",
  focus: "round the kit",
  achievement:
    "You can play sixteenth-note fills of any length, round the kit and with your foot, and land every one on beat 1.",
  previewLessonOrder: 4,
  lessons: [
    {
      title: "One-Beat Fill",
      focus: "start on 4",
      bpm: 70,
      idea: "The shortest fill is four sixteenths on beat 4. Start with your right hand and it comes free just in time for the hi-hat on 1.",
      counting: "Count “1, 2, 3, 4 e and a, 1”. The fill isn’t over until you have played that 1.",
      mistake:
        "The four notes are played as fast as possible, and the 1 comes early. They take the whole beat.",
      steps: `
        hhClosed | x... x... x... .... | x... x... x... .... | x... x... x... .... | x... x... x... .... |
        tom1     |                     |                     | .... .... .... rlrl |                     |
        snare    | .... x... .... rlrl | .... x... .... rlrl | .... x... .... .... | .... x... .... rlrl |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... x... .... |

        hhClosed | x.x. x.x. x... .... | x.x. x.x. x... .... | x.x. x.x. x... .... | x... .... .... .... |
        tom1     |                     | .... .... .... rlrl |                     |                     |
        snare    | .... x... .... rlrl | .... x... .... .... | .... x... .... rlrl |                     |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... .... .... |
      `,
    },
    {
      title: "Land the Crash",
      focus: "crash after the fill",
      bpm: 70,
      previewBar: 2,
      idea: "A fill is a run-up, and the crash is the jump. After your last left hand, play the crash and kick together on 1, then find the hi-hat again on 2.",
      counting: "Count “4 e and a CRASH” as five even notes.",
      mistake:
        "The reach makes the crash late. Send your right hand off while the left plays the “a”.",
      steps: `
        crash    |                     | x... .... .... .... | x... .... .... .... | x... .... .... .... |
        hhClosed | x.x. x.x. x... .... | .... x.x. x... .... | .... x.x. x... .... | .... x.x. x... .... |
        tom1     |                     |                     | .... .... .... rlrl |                     |
        snare    | .... x... .... rlrl | .... x... .... rlrl | .... x... .... .... | .... x... .... rlrl |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... x... .... |

        crash    | x... .... .... .... | x... .... .... .... | x... .... .... .... | x... .... .... .... |
        hhClosed | .... x.x. x... .... | .... x.x. x... .... | .... x.x. x... .... |                     |
        tom1     | .... .... .... rlrl |                     |                     |                     |
        tom2     |                     | .... .... .... rlrl |                     |                     |
        snare    | .... x... .... .... | .... x... .... .... | .... x... .... .... |                     |
        floorTom |                     |                     | .... .... .... rlrl |                     |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... .... .... |
      `,
    },
    {
      title: "Two-Beat Fill",
      focus: "start on 3",
      bpm: 75,
      previewBar: 4,
      idea: "Half a bar of beat, half a bar of fill. Play eight sixteenths from beat 3, first on the snare and then shared between two drums.",
      counting:
        "Count “1 and 2 and, 3 e and a, 4 e and a”. Start thinking in sixteenths a beat before you play them.",
      mistake:
        "The second group of four runs away. Listen for the click on 4, and put your right hand on it.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx | x.x. x.x. .... .... | .. xx xx xx | x.x. x.x. .... .... |
        tom1     |             |                     |             | .... .... .... rlrl |
        snare    | .. x. .. x. | .... x... rlrl rlrl | .. x. .. x. | .... x... rlrl .... |
        kick     | x. .. x. .. | x... .... .... .... | x. .. x. .. | x... .... .... .... |

        crash    | x. .. .. .. |                     | x... .... .... .... | x. .. .. .. |
        hhClosed | .. xx xx xx | x.x. x.x. .... .... | .... x.x. .... .... |             |
        tom1     |             | .... .... rlrl .... |                     |             |
        tom2     |             | .... .... .... rlrl |                     |             |
        snare    | .. x. .. x. | .... x... .... .... | .... x... rlrl .... |             |
        floorTom |             |                     | .... .... .... rlrl |             |
        kick     | x. .. x. .. | x... .... .... .... | x... .... .... .... | x. .. .. .. |
      `,
    },
    {
      title: "Around the Kit",
      focus: "four on each drum",
      bpm: 75,
      previewBar: 4,
      idea: "The most famous fill of all: a whole bar of sixteenths, with four on the snare and four on each tom. The last time, the kick marks the beats beneath it.",
      counting: "Count “1 e and a” on each drum, and move on every number.",
      mistake:
        "The left hand is left behind and clips a rim. Turn from the waist, so that both hands travel together.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx |                     | .. xx xx xx |                     |
        tom1     |             | .... .... rlrl rlrl |             | .... rlrl .... .... |
        tom2     |             |                     |             | .... .... rlrl .... |
        snare    | .. x. .. x. | rlrl rlrl .... .... | .. x. .. x. | rlrl .... .... .... |
        floorTom |             |                     |             | .... .... .... rlrl |
        kick     | x. .. x. .. |                     | x. .. x. .. |                     |

        crash    | x. .. .. .. |             |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | xx xx xx xx |                     |             |
        tom1     |             |             | .... rlrl .... .... |             |
        tom2     |             |             | .... .... rlrl .... |             |
        snare    | .. x. .. x. | .. x. .. x. | rlrl .... .... .... |             |
        floorTom |             |             | .... .... .... rlrl |             |
        kick     | x. .. x. .. | x. .. xx .. | x... x... x... x... | x. .. .. .. |
      `,
    },
    {
      title: "Two per Drum",
      focus: "faster movement",
      bpm: 75,
      previewBar: 4,
      idea: "Move after every two notes. Your hands play no faster than before, but the fill tumbles down the kit in half the time.",
      counting:
        "Count “3 e, and a, 4 e, and a”. The right hand finds a new drum on each number and each “and”.",
      mistake:
        "The notes clump into pairs, with a gap for each move. Stay low, and move the right hand while the left plays.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx | x.x. x.x. .... .... | .. xx xx xx | x.x. x.x. .... .... |
        tom1     |             | .... .... ..rl ..rl |             | .... .... ..rl .... |
        tom2     |             |                     |             | .... .... .... rl.. |
        snare    | .. x. .. x. | .... x... rl.. rl.. | .. x. .. x. | .... x... rl.. .... |
        floorTom |             |                     |             | .... .... .... ..rl |
        kick     | x. .. x. .. | x... .... .... .... | x. .. x. .. | x... .... .... .... |

        crash    | x. .. .. .. |                     |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | x.x. x.x. .... .... |                     |             |
        tom1     |             | .... .... ..rl .... | ..rl .... ..rl .... |             |
        tom2     |             | .... .... .... rl.. | .... rl.. .... rl.. |             |
        snare    | .. x. .. x. | .... x... rl.. .... | rl.. .... rl.. .... |             |
        floorTom |             | .... .... .... ..rl | .... ..rl .... ..rl |             |
        kick     | x. .. x. .. | x... .... .... .... | x... .... x... .... | x. .. .. .. |
      `,
    },
    {
      title: "Broken Fill",
      focus: "mixed note values",
      bpm: 80,
      previewBar: 2,
      idea: "Mix eighths in with the sixteenths and a fill becomes a tune. The longer notes also give you time to move. Your right hand keeps the numbers and each “and”.",
      counting:
        "Say each fill before you play it. The first is “1, and-a 2, and-a 3-e-and, 4 and”.",
      mistake:
        "The long notes get clipped and the fill ends early. Count the sixteenths that you don’t play.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx |                     | .. xx xx xx |                     |
        tom1     |             | .... r.rl .... .... |             | .... rlr. .... .... |
        tom2     |             | .... .... rlr. .... |             | .... .... r.rl .... |
        snare    | .. x. .. x. | r.rl .... .... .... | .. x. .. x. | rlr. .... .... .... |
        floorTom |             | .... .... .... r.r. |             | .... .... .... rlrl |
        kick     | x. .. x. .. |                     | x. .. x. .. |                     |

        crash    | x. .. .. .. |             |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | xx xx xx xx |                     |             |
        tom1     |             |             | .... .... rl.l .... |             |
        snare    | .. x. .. x. | .. x. .. x. | r..l rlr. .... .... |             |
        floorTom |             |             | .... .... .... rlrl |             |
        kick     | x. .. x. .. | x. .. xx .. |                     | x. .. .. .. |
      `,
    },
    {
      title: "Mind the Gap",
      focus: "sixteenth rests",
      bpm: 70,
      previewBar: 4,
      idea: "Leave out the note on the click, and the fill seems to catch its breath. After the rest, your left hand comes in on the “e”.",
      counting: "Count “1 e and a, (2) e and a”. The click itself fills the gap.",
      mistake:
        "Coming back with the right hand turns the sticking around. Play the rest in the air with your right, and the left follows.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx |                     | .. xx xx xx |                     |
        tom1     |             |                     |             | .... .... rlrl .lrl |
        snare    | .. x. .. x. | rlrl .lrl rlrl r... | .. x. .. x. | rlrl .lrl .... .... |
        kick     | x. .. x. .. |                     | x. .. x. .. |                     |

        crash    | x. .. .. .. |             |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | xx xx xx xx |                     |             |
        tom1     |             |             | .... ..rl .l.. .... |             |
        tom2     |             |             | .... .... ..rl .l.. |             |
        snare    | .. x. .. x. | .. x. .. x. | rlrl .l.. .... .... |             |
        floorTom |             |             | .... .... .... ..rl |             |
        kick     | x. .. x. .. | x. .. xx .. |                     | x. .. .. .. |
      `,
    },
    {
      title: "Late Entry",
      focus: "start on 3&",
      bpm: 80,
      previewBar: 4,
      idea: "Play the beat up to 3, then start the fill on its “and”. Six notes sweep you into the crash. The last time, keep going for one more bar.",
      counting: "Count “3 (e) AND a 4 e and a”. The fill starts with your right hand.",
      mistake:
        "Starting on 3 out of habit leaves you two notes short. Let the kick have that beat, and answer it.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx | x.x. x.x. x... .... | .. xx xx xx | x.x. x.x. x... .... |
        tom1     |             |                     |             | .... .... .... rl.. |
        snare    | .. x. .. x. | .... x... ..rl rlrl | .. x. .. x. | .... x... ..rl .... |
        floorTom |             |                     |             | .... .... .... ..rl |
        kick     | x. .. x. .. | x... .... x... .... | x. .. x. .. | x... .... x... .... |

        crash    | x. .. .. .. |                     |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | x.x. x.x. x... .... |                     |             |
        tom1     |             |                     | rlrl rl.. .... .... |             |
        tom2     |             |                     | .... ..rl rlrl .... |             |
        snare    | .. x. .. x. | .... x... ..rl rlrl |                     |             |
        floorTom |             |                     | .... .... .... rlrl |             |
        kick     | x. .. x. .. | x... .... x... .... | x... .... .... .... | x. .. .. .. |
      `,
    },
    {
      title: "Threes and Twos",
      focus: "3-3-2 accents",
      bpm: 75,
      previewBar: 4,
      idea: "Accent even sixteenths in groups of three, three and two. The accents go right, left, right, and cut across the beat. In the last fill, the kick doubles them.",
      counting: "Count “ONE e and A, 2 e AND a”, or say “PAN-a-ma, PAN-a-ma, CU-ba”.",
      mistake:
        "Groups of three turn into triplets. The speed of the notes never changes; only their height does.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx | x.x. x.x. .... .... | .. xx xx xx |                     |
        snare    | .. x. .. x. | .... x... RlrL rlRl | .. x. .. x. | RlrL rlRl RlrL rlRl |
        kick     | x. .. x. .. | x... .... .... .... | x. .. x. .. |                     |

        crash    | x. .. .. .. |                     |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | x.x. x.x. x.x. x.x. |                     |             |
        snare    | .. x. .. x. | .... x... .... x... | RlrL rlRl .... .... |             |
        floorTom |             |                     | .... .... RlrL rlRl |             |
        kick     | x. .. x. .. | x..x ..x. x... .... | x..x ..x. x..x ..x. | x. .. .. .. |
      `,
    },
    {
      title: "Paradiddle Fill",
      focus: "accents on the toms",
      bpm: 75,
      previewBar: 4,
      idea: "Play paradiddles on the snare, and move only the accents: right hand to the floor tom, left hand to tom 1. Each double gives the other hand time to travel.",
      counting: "Say “FLOOR-ra-did-dle, TOM-ra-did-dle”, one to a beat.",
      mistake:
        "The sticking falls back into singles and your arms cross. Keep the quiet notes on the snare, and trust the doubles.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx |                     | .. xx xx xx |                     |
        tom1     |             |                     |             | .... L... .... L... |
        snare    | .. x. .. x. | Rlrr Lrll Rlrr Lrll | .. x. .. x. | .lrr .rll .lrr .rll |
        floorTom |             |                     |             | R... .... R... .... |
        kick     | x. .. x. .. |                     | x. .. x. .. |                     |

        crash    | x. .. .. .. |                     |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | x.x. x.x. .... .... |                     |             |
        tom1     |             | .... .... .... L... | .... L... .... L... |             |
        snare    | .. x. .. x. | .... x... .lrr .rll | .lrr .rll .lrr .rll |             |
        floorTom |             | .... .... R... .... | R... .... R... .... |             |
        kick     | x. .. x. .. | x... .... .... .... | x... x... x... x... | x. .. .. .. |
      `,
    },
    {
      title: "Hands and Foot",
      focus: "R L R kick",
      bpm: 70,
      previewBar: 4,
      idea: "Let the kick take the fourth sixteenth: right, left, right, foot. No two limbs play together, which is why drummers call this a linear fill.",
      counting:
        "Count “1 e and A”, with the foot on every “a”. The last beat is all hands, to set up the crash.",
      mistake:
        "The kick crowds the hand before it and leaves a hole. Give the foot a full sixteenth of its own.",
      steps: `
        crash    |             |                     | x. .. .. .. |                     |
        hhClosed | xx xx xx xx |                     | .. xx xx xx |                     |
        tom1     |             |                     |             | .... rlr. .... .... |
        tom2     |             |                     |             | .... .... rlr. .... |
        snare    | .. x. .. x. | rlr. rlr. rlr. rlrl | .. x. .. x. | rlr. .... .... .... |
        floorTom |             |                     |             | .... .... .... rlrl |
        kick     | x. .. x. .. | ...x ...x ...x .... | x. .. x. .. | ...x ...x ...x .... |

        crash    | x. .. .. .. |                     |                     | x. .. .. .. |
        hhClosed | .. xx xx xx | x.x. x.x. x.x. x.x. |                     |             |
        tom1     |             |                     | .... rl.. .... .... |             |
        snare    | .. x. .. x. | .... x... .... x... | rl.. .... rl.. rl.. |             |
        floorTom |             |                     | ..r. ..r. ..r. ..rl |             |
        kick     | x. .. x. .. | x..x .... x..x .... | ...x ...x ...x .... | x. .. .. .. |
      `,
    },
    {
      title: "Final Piece",
      focus: "fills of every length",
      bpm: 90,
      previewBar: 8,
      idea: "Everything you have learned, in one song. The fills grow from one beat to a whole bar in the verse, and the chorus ends with one that lasts two bars.",
      counting:
        "Count bars in pairs: a bar of beat, then a bar with a fill. Use the first to see where the fill starts.",
      mistake:
        "Excitement carries the speed of a fill into the next bar. Breathe out on each crash, and find the click.",
      steps: `
        crash    | x. .. .. .. |                     | x. .. .. .. |                     |
        hhClosed | .. xx xx xx | x.x. x.x. x... .... | .. xx xx xx | x.x. x.x. x... .... |
        tom1     |             |                     |             | .... .... .... rlrl |
        snare    | .. x. .. x. | .... x... .... rlrl | .. x. .. x. | .... x... ..rl .... |
        kick     | x. .. x. .. | x... .... x... .... | x. .. xx .. | x... .... x... .... |

        crash    | x. .. .. .. |                     | x. .. .. .. |                     |
        hhClosed | .. xx xx xx | x.x. x.x. .... .... | .. xx xx xx |                     |
        tom1     |             | .... .... ..rl .... |             | .... rlrl .... .... |
        tom2     |             | .... .... .... rl.. |             | .... .... rlrl .... |
        snare    | .. x. .. x. | .... x... rl.. .... | .. x. .. x. | rlrl .... .... .... |
        floorTom |             | .... .... .... ..rl |             | .... .... .... rlrl |
        kick     | x. .. x. .. | x... .... .... .... | x. .. xx .. |                     |

        crash    | x. .. .. .. |                     | x. .. .. .. |                     |
        ride     | .. xx xx xx | x.x. x.x. .... .... | .. xx xx xx |                     |
        tom1     |             |                     |             | .... L... .... L... |
        snare    | .. x. .. x. | .... x... r.rl .... | .. x. .. x. | .lrr .rll .lrr .rll |
        floorTom |             | .... .... .... rlr. |             | R... .... R... .... |
        kick     | x. .x x. .. | x... ..x. .... .... | x. .x x. .. |                     |

        crash    | x. .. .. .. |                     |                     | x. .. .. .. |
        ride     | .. xx xx xx |                     |                     |             |
        tom1     |             |                     | .... rlr. .... .... |             |
        tom2     |             |                     | .... .... rlr. .... |             |
        snare    | .. x. .. x. | RlrL rlRl RlrL rlRl | rlr. .... .... .... |             |
        floorTom |             |                     | .... .... .... rlrl |             |
        kick     | x. .x xx .. | x... .... x... .... | ...x ...x ...x .... | x. .. .. .. |
      `,
    },
  ],
};
