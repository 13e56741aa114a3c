import type { CourseSource } from "../types";

export const THREES_COURSE: CourseSource = {
  id: "threes",
  title: "Threes and Shuffles",
  focus: "waltz to blues",
  achievement:
    "You can play in 3/4 and 6/8, divide a beat into triplets, and shuffle through a twelve-bar blues.",
  previewLessonOrder: 9,
  lessons: [
    {
      title: "Waltz",
      focus: "3/4 time",
      bpm: 100,
      timeSig: "3/4",
      idea: "A waltz has three beats in a bar. The kick takes the strong first beat, and the snare answers lightly on 2 and 3.",
      counting: "Count “ONE, 2, 3, ONE, 2, 3”, or say “oom-pah-pah”.",
      mistake: "Your body will want a fourth beat. After 3, go straight to 1.",
      newSymbols: ["3/4"],
      steps: `
        hhClosed | x x x | x x x | x x x | x x x |
        snare    | . x x | . x x | . x x | . x . |
        kick     | x . . | x . . | x . . | x . x |

        crash    | x . . |       |       | x . . |
        ride     | . x x | x x x | x x x |       |
        snare    | . x x | . x x | . . x |       |
        kick     | x . . | x . . | x x . | x . . |
      `,
    },
    {
      title: "Flowing Waltz",
      focus: "eighths in 3/4",
      bpm: 95,
      timeSig: "3/4",
      idea: "Eighth notes on the hi-hat smooth the waltz out. With a single snare on 3, it becomes the beat of a country or folk ballad.",
      counting: "Count “1 and 2 and 3 and”: six notes, in three pairs.",
      mistake:
        "Six notes can slip into two groups of three. Lean slightly on each number to keep the pairs.",
      steps: `
        hhClosed | xx xx xx | xx xx xx | xx xx xx | xx xx xx |
        snare    | .. x. x. | .. x. x. | .. .. x. | .. .. x. |
        kick     | x. .. .. | x. .. .. | x. .. .. | x. .x .. |

        crash    | x. .. .. |          |          | x. .. .. |
        hhClosed | .. xx xx | xx xx xx | xx xx xx |          |
        snare    | .. .. x. | .. .. x. | .. x. x. |          |
        kick     | x. .. .. | x. .x .. | x. .. .x | x. .. .. |
      `,
    },
    {
      title: "Waltz Fill",
      focus: "three-beat fill",
      bpm: 95,
      timeSig: "3/4",
      previewBar: 4,
      idea: "A whole bar of 3/4 holds six eighths: two each on three drums. Start on 1, and land on the crash three beats later.",
      counting: "Count “1 and 2 and 3 and, CRASH”. Change drum on each number.",
      mistake:
        "A fill learned in 4/4 runs a beat too long. After the floor tom, the next note is the crash.",
      steps: `
        crash    |          |          | x. .. .. |          |
        hhClosed | xx xx xx |          | .. xx xx |          |
        tom1     |          |          |          | .. rl .. |
        snare    | .. .. x. | rl rl rl | .. .. x. | rl .. .. |
        floorTom |          |          |          | .. .. rl |
        kick     | x. .. .. | x. .. .. | x. .. .. |          |

        crash    | x. .. .. |          |          | x. .. .. |
        hhClosed | .. xx xx | xx xx xx |          |          |
        tom1     |          |          | rl .. .. |          |
        tom2     |          |          | .. rl .. |          |
        snare    | .. .. x. | .. x. x. |          |          |
        floorTom |          |          | .. .. rl |          |
        kick     | x. .. .. | x. .. .. | x. x. x. | x. .. .. |
      `,
    },
    {
      title: "Two Big Beats",
      focus: "6/8 time",
      bpm: 50,
      timeSig: "6/8",
      idea: "In 6/8, six eighths make two groups of three. You feel two slow beats that sway from side to side. The loud clicks mark them, and soft clicks fill in the eighths.",
      counting:
        "Count “ONE 2 3 FOUR 5 6”. With alternating hands, 1 is on the right and 4 is on the left.",
      mistake:
        "Stressing every right hand turns it back into a waltz. Let the accent change hands.",
      newSymbols: ["6/8", "dottedQuarter", "dottedQuarterRest"],
      steps: `
        snare    | Rlr Lrl | Rlr L.. | Rlr Lrl | R.. L.. |
        kick     | x.. x.. | x.. x.. | x.. x.. | x.. x.. |

        crash    |         |         |         | x.. ... |
        hhClosed | xxx xxx | xxx xxx |         |         |
        snare    |         |         | Rlr Lrl |         |
        kick     | x.. x.. | x.. x.. | x.. x.. | x.. ... |
      `,
    },
    {
      title: "Slow Ballad",
      focus: "snare on the fourth eighth",
      bpm: 55,
      timeSig: "6/8",
      idea: "Give the first big beat to the kick and the second to the snare, with all six eighths on the cymbal. This is the sound of a soul ballad.",
      counting: "Count “ONE 2 3 FOUR 5 6”: kick on 1, snare on 4.",
      mistake: "At this tempo the snare wants to come early. Give 2 and 3 their full length.",
      steps: `
        hhClosed | xxx xxx | xxx xxx | xxx xxx | xxx x.. |
        snare    | ... x.. | ... x.. | ... x.. | ... x.. |
        kick     | x.. ... | x.. ... | x.. ... | x.. ... |

        crash    | x.. ... |         |         | x.. ... |
        ride     | ..x xxx | xxx xxx | xxx ... |         |
        snare    | ... x.. | ... x.. | ... lrl |         |
        kick     | x.. ... | x.. ... | x.. ... | x.. ... |
      `,
    },
    {
      title: "Ballad Pickup",
      focus: "kick on the sixth eighth",
      bpm: 60,
      timeSig: "6/8",
      idea: "Add a kick on the last eighth of the bar. It tips the groove over into the next 1. Later, another on 3 does the same for the snare.",
      counting: "Count “1 2 3 4 5 SIX-ONE”. Every kick lands with a cymbal note.",
      mistake:
        "The pickup gets squeezed against the 1. It is a full eighth, as long as all the others.",
      steps: `
        hhClosed | xxx xxx | xxx xxx | xxx xxx | xxx xxx |
        snare    | ... x.. | ... x.. | ... x.. | ... x.. |
        kick     | x.. ..x | x.. ..x | x.. ... | x.x ..x |

        crash    | x.. ... |         |         | x.. ... |
        ride     | ..x xxx | xxx xxx | xxx xxx |         |
        snare    | ... x.. | ... x.. | ... xx. |         |
        kick     | x.. ..x | x.x ..x | x.x ..x | x.. ... |
      `,
    },
    {
      title: "Triplets",
      focus: "three notes to a beat",
      bpm: 70,
      previewBar: 2,
      idea: "Back in 4/4, a triplet fits three even notes into one beat. With single strokes, the click falls on your right hand, then on your left.",
      counting: "Count “1-trip-let, 2-trip-let”, with all three syllables the same length.",
      mistake:
        "Triplets easily become two quick notes and a long one. Keep them round, with no gap before the click.",
      newSymbols: ["triplet"],
      steps: `
        snare | r.. l.. rlr l.. | rlr l.. rlr l.. | rlr lrl rlr lrl | rlr lrl r.. ... |

        snare | Rlr Lrl Rlr Lrl | rl rl rlr lrl | Rlr Lrl Rlr Lrl | R.. Lrl R.. ... |
        kick  | x.. x.. x.. x.. | x. x. x.. x.. | x.. x.. x.. x.. | x.. x.. x.. ... |
      `,
    },
    {
      title: "Slow Blues",
      focus: "triplet hi-hat groove",
      bpm: 60,
      idea: "Play triplets on the hi-hat with your right hand, over the usual kick and backbeat. It feels like two bars of the 6/8 ballad joined together, with the same pickups in the kick.",
      counting: "Count “1-trip-let, TWO-trip-let, 3-trip-let, FOUR-trip-let”.",
      mistake:
        "The hand hurries after each backbeat. Stay loose, and keep all twelve notes the same distance apart.",
      newSymbols: ["tripletBracket"],
      steps: `
        hhClosed | xxx xxx xxx xxx | xxx xxx xxx xxx | xxx xxx xxx xxx | xxx xxx xxx xxx |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. |
        kick     | x.. ... x.. ... | x.. ... x.. ... | x.. ... x.. ... | x.. ... x.. ..x |

        crash    |                 |                 |                 | x.. ... ... ... |
        hhClosed | xxx xxx xxx xxx | xxx xxx xxx xxx | xxx xxx xxx ... |                 |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... lrl |                 |
        kick     | x.. ..x x.. ... | x.. ..x x.. ..x | x.. ... x.. ... | x.. ... ... ... |
      `,
    },
    {
      title: "Drop the Middle",
      focus: "shuffle hi-hat",
      bpm: 75,
      previewBar: 3,
      idea: "Leave out the middle note of every triplet. The long-short lilt that remains is the shuffle. Bar 1 has full triplets, so that you can hear where it comes from.",
      counting: "Count “1-(trip)-let, 2-(trip)-let”. Keep saying the silent “trip”.",
      mistake:
        "The shuffle flattens into straight eighths. Keep each “let” late, close to the next click.",
      newSymbols: ["shuffle"],
      steps: `
        hhClosed | xxx xxx xxx xxx | xxx x.x xxx x.x | x.x x.x x.x x.x | x.x x.x x.x x.x |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. |
        kick     | x.. ... x.. ... | x.. ... x.. ... | x.. ... x.. ... | x.. ... x.. ... |

        crash    | x.. ... ... ... |                 |                 | ... ... x.. ... |
        hhClosed | ... x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x x.x | x.x x.x ... ... |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... ... |
        kick     | x.. ... x.. ... | x.. ... x.. ... | x.. x.. x.. x.. | x.. ... x.. ... |
      `,
    },
    {
      title: "Shuffle Foot",
      focus: "swung kick",
      bpm: 80,
      idea: "The kick swings too. Add it on the “let” before a beat, together with the short hi-hat note.",
      counting: "Count “2-(trip)-LET 3” and “4-(trip)-LET 1”.",
      mistake:
        "The foot plays straight while the hand swings, and the two flam. Let the hand place the kick.",
      steps: `
        hhClosed | x.x x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x x.x |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. |
        kick     | x.. ..x x.. ... | x.. ..x x.. ... | x.. ... x.. ..x | x.. ..x x.. ..x |

        crash    | x.. ... ... ... |                 |                 | ... ... x.. ... |
        hhClosed | ... x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x x.x | x.x x.x ... ... |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... ... |
        kick     | x.. ..x x.. ... | x.. ... x.x ... | x.x ..x x.. ..x | x.. ..x x.. ... |
      `,
    },
    {
      title: "Rolling Fill",
      focus: "triplets on the toms",
      bpm: 80,
      previewBar: 7,
      idea: "A shuffle asks for a triplet fill. Start with two beats on the snare, then roll down the toms, three notes to a drum.",
      counting:
        "Count “3-trip-let, 4-trip-let, CRASH”. The beats start right, then left, which frees your right hand for the crash.",
      mistake:
        "The sticks collide when the left hand leads onto a new drum. Lift the right one clear as soon as it has played.",
      steps: `
        crash    |                 |                 | x.. ... ... ... |                 |
        hhClosed | x.x x.x x.x x.x | x.x x.x ... ... | ... x.x x.x x.x | x.x x.x ... ... |
        tom1     |                 |                 |                 | ... ... rlr ... |
        tom2     |                 |                 |                 | ... ... ... lrl |
        snare    | ... x.. ... x.. | ... x.. rlr lrl | ... x.. ... x.. | ... x.. ... ... |
        kick     | x.. ... x.. ... | x.. ... ... ... | x.. ... x.. ... | x.. ... ... ... |

        crash    | x.. ... ... ... |                 |                 | x.. ... ... ... |
        hhClosed | ... x.x x.x x.x | x.x x.x x.x x.x |                 |                 |
        tom1     |                 |                 | ... lrl ... ... |                 |
        tom2     |                 |                 | ... ... rlr ... |                 |
        snare    | ... x.. ... x.. | ... x.. ... x.. | rlr ... ... ... |                 |
        floorTom |                 |                 | ... ... ... lrl |                 |
        kick     | x.. ... x.. ... | x.. ..x x.. ... |                 | x.. ... ... ... |
      `,
    },
    {
      title: "Blues Piece",
      focus: "a twelve-bar blues",
      bpm: 90,
      previewBar: 6,
      idea: "Four bars of introduction, with the band stopping on each 1, lead into a twelve-bar blues. Its three lines go from hi-hat to ride, and a last fill brings it home.",
      counting: "Count triplets through the stops. From bar 5, count three groups of four bars.",
      mistake:
        "The silences in the introduction get cut short. Keep the shuffle going in your head.",
      steps: `
        crash    | x.. ... ... ... | x.. ... ... ... | x.. ... ... ... | x.. ... ... ... |
        tom1     |                 |                 |                 | ... ... ... lrl |
        snare    | ... ... ... ..l | ... ... ... l.l | ... ... ... lrl | ... ... rlr ... |
        kick     | x.. ... ... ... | x.. ... ... ... | x.. ... ... ... | x.. ... ... ... |

        crash    | x.. ... ... ... |                 |                 |                 |
        hhClosed | ... x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x ... |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... lrl |
        kick     | x.. ... x.. ... | x.. ..x x.. ... | x.. ... x.. ... | x.. ..x x.. ... |

        crash    | x.. ... ... ... |                 |                 |                 |
        ride     | ... x.x x.x x.x | x.x x.x x.x x.x | x.x x.x x.x x.x | x.x x.x ... ... |
        tom1     |                 |                 |                 | ... ... ... lrl |
        snare    | ... x.. ... x.. | ... x.. ... x.. | ... x.. ... x.. | ... x.. rlr ... |
        kick     | x.. ... x.. ... | x.. ..x x.. ..x | x.. ... x.. ... | x.. ... ... ... |

        crash    | x.. ... ... ... | x.. ... ... ... |                 | x.. ... x.. ... |
        ride     | ... x.x x.x x.x | ... x.x x.x x.x |                 |                 |
        tom1     |                 |                 | ... lrl ... ... |                 |
        tom2     |                 |                 | ... ... rlr ... |                 |
        snare    | ... x.. ... x.. | ... x.. ... x.. | rlr ... ... ... | ... l.l ... ... |
        floorTom |                 |                 | ... ... ... lrl |                 |
        kick     | x.. x.. x.. x.. | x.. ..x x.. ... | x.. x.. x.. x.. | x.. ... x.. ... |
      `,
    },
  ],
};
