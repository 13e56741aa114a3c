import type { CourseSource } from "../types";

export const KICK_COURSE: CourseSource = {
  id: "kick",
  title: "Kick Independence",
  focus: "a foot of its own",
  achievement:
    "You can put the kick on any sixteenth under a steady hand, and colour a funk groove with ghost notes.",
  previewLessonOrder: 8,
  lessons: [
    {
      title: "Between the Hands",
      focus: "& kicks on their own",
      bpm: 80,
      idea: "The hi-hat goes back to quarter notes, so a kick on an “and” has no hand to lean on. This is independence: one limb moves while the others wait.",
      counting:
        "Count every “and” out loud, because nothing else marks it. The kick lands as your right stick reaches the top.",
      mistake:
        "The right hand copies the foot and adds a note. Watch it: four strokes a bar, and no more.",
      steps: `
        hhClosed | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. xx .. | x. .. xx .. | x. .x x. .. | x. .x x. .x |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. xx .. | xx .. xx .. | x. .x xx .x | x. .x x. .. |
      `,
    },
    {
      title: "Skip Three",
      focus: "no kick on 3",
      bpm: 85,
      previewBar: 2,
      idea: "Leave out the kick that everyone expects on 3, and play on either side of it. The groove floats over the middle of the bar.",
      counting: "Count “1 and 2 AND 3 AND 4 and”. On the 3 itself, the hi-hat is alone.",
      mistake: "The foot falls on 3 out of habit. Nod your head on that beat instead.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .x xx .. | x. .x .x .. | x. .x .x .. | x. .. .x .x |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .x .x .. | xx .. .x .. | x. .x .x .x | xx .x x. .. |
      `,
    },
    {
      title: "Kick on A",
      focus: "the last sixteenth",
      bpm: 65,
      idea: "Play the kick on the “a”, the last sixteenth of a beat. It falls in the gap between two hi-hat notes, just before the next click.",
      counting: "Count “1 e and A 2”. The end of the beat goes hand, foot, hand.",
      mistake:
        "The hi-hat gets pulled onto the kick. Keep your eighths even, and play the foot while the stick is on its way up.",
      newSymbols: ["sixteenthNote", "dottedEighthRest"],
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x..x .... x... .... | x..x .... x... .... | x..x .... x..x .... | x..x .... x.x. .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... .... x..x .... | x... ...x ..x. .... | x..x .... x..x .... | x..x .... x... .... |
      `,
    },
    {
      title: "Kick on E",
      focus: "the second sixteenth",
      bpm: 65,
      idea: "Now play the kick on the “e”, straight after the click. It sits in the other gap between your hi-hat notes.",
      counting: "Count “3 E and a”. The start of the beat goes hand, foot, hand.",
      mistake:
        "The kick slides late and joins the “and”. Have your foot ready before the click, and let the hand set it off.",
      newSymbols: ["sixteenthRest"],
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x... .... .x.. .... | x... .... .x.. .... | x... .x.. x... .... | x... .x.. x... .x.. |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... .... .x.. .... | x..x .... .x.. .... | x... .x.. .x.. .... | x... .x.. x... .... |
      `,
    },
    {
      title: "Into the Beat",
      focus: "double on a–1",
      bpm: 65,
      idea: "Two quick kicks, with the second on the click. Tap the first with your toes and drop your leg for the second, like a heartbeat.",
      counting:
        "Count “2 e and A-THREE” and “4 e and A-ONE”. The first kick is alone; the second is with the hi-hat.",
      mistake:
        "Starting late pushes the second kick past the click. Aim the second one, and treat the first as a run-up.",
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x... ...x x... .... | x... ...x x... .... | x... .... x... ...x | x... ...x x... ...x |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... ...x x... .... | x... .... x.x. ...x | x... ...x x... ...x | x... ...x x... .... |
      `,
    },
    {
      title: "Out of the Beat",
      focus: "double on 1–e",
      bpm: 65,
      idea: "The same quick pair, one sixteenth later. Now the first kick is on the click and the second springs off it. It is written short, long: a sixteenth, then a dotted eighth.",
      counting: "Count “ONE-E and a”. The first kick is with the hi-hat; the second is alone.",
      mistake:
        "Burying the beater in the pad traps the second note. Let it come back straight away.",
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | xx.. .... x... .... | xx.. .... x... .... | x... .... xx.. .... | xx.. .... xx.. .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... .... xx.. .... | xx.. .... x.x. .... | xx.. ..x. xx.. .... | xx.. .... x... .... |
      `,
    },
    {
      title: "Late Pair",
      focus: "double on &–a",
      bpm: 70,
      idea: "Put the pair at the end of the beat, so that it runs into the snare: kick, kick, snare, all evenly spaced. It is a classic of heavy rock.",
      counting:
        "Count “3 e AND-A FOUR”. The first kick is with the hi-hat and the second is alone.",
      mistake: "The snare gets dragged in early by the feet. The backbeat stays on the click.",
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x... .... ..xx .... | x... .... ..xx .... | x.xx .... x... .... | x.xx .... ..xx .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... .... ..xx .... | x... ..xx ..x. .... | x.xx .... x.xx .... | x.xx .... x... .... |
      `,
    },
    {
      title: "Three, Three, Two",
      focus: "grouped kicks",
      bpm: 75,
      previewBar: 3,
      idea: "Split eight sixteenths into groups of three, three and two, and kick at the start of each. This rhythm came from Africa by way of Cuba, and is all over modern pop.",
      counting:
        "Count “ONE e and A, 2 e AND a”. The snare on 2 falls between the second kick and the third.",
      mistake: "The three kicks even out. The last gap is shorter than the other two.",
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x..x ..x. x... .... | x..x ..x. x... .... | x..x ..x. x..x ..x. | x..x ..x. x.x. .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... .... x..x ..x. | x..x ..x. x..x ..x. | x..x ..x. x..x ..x. | x..x ..x. x... .... |
      `,
    },
    {
      title: "Snare Between",
      focus: "snare on 2a",
      bpm: 75,
      idea: "Now the left hand plays in a gap. Add a snare on the “a” of 2, between two hi-hat notes. This one note turns rock into funk.",
      counting: "Count “TWO e and A 3”. From the “and”, your hands go right, left, right.",
      mistake:
        "The right hand flinches along with the left. Keep its eighths level, as though nothing had changed.",
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x..x .... x... | .... x..x .... x... | .... x..x .... x... | .... x..x .... x..x |
        kick     | x... .... x... .... | x... .... x.x. .... | x... .... ..x. .... | x... .... ..x. .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x..x .... x... | .... x..x .... x... | .... x..x .x.. x... | .... x..x .... .... |
        kick     | x... .... x.x. .... | x.x. .... ..x. .... | x.x. .... ..x. .... | x... .... x... .... |
      `,
    },
    {
      title: "The Push",
      focus: "crash on 4&",
      bpm: 90,
      previewBar: 2,
      idea: "Bands often hit a new bar an eighth early. Play the crash and kick on the “and” of 4, let them ring through beat 1, and come back in on 2.",
      counting: "Count “4 AND (1) 2”. Say the silent 1 out loud.",
      mistake:
        "Treating the push as beat 1 brings everything after it in early. The bar hasn’t moved; only the crash has.",
      steps: `
        crash    |             | .. .. .. .x |             | .. .. .. .x |
        hhClosed | xx xx xx xx | xx xx xx x. | .. xx xx xx | xx xx xx x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .x | .. .. x. .. | x. .. xx .x |

        crash    |             | .. .. .. .x | .. .. .. .x | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx x. | .. xx xx x. |             |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. rl .. .. |
        kick     | .. .x x. .. | x. .x x. .x | .. .. x. .x | .. .. x. .. |
      `,
    },
    {
      title: "Ghost Notes",
      focus: "very soft snare",
      bpm: 70,
      previewBar: 2,
      idea: "Ghost notes are snare taps so quiet that they are felt more than heard. Drop the stick from a finger’s width above the head, and keep 2 and 4 strong.",
      counting:
        "Count sixteenths. Say the backbeats and whisper the ghosts: “TWO e and a, 3 e and a, FOUR”.",
      mistake:
        "Lifting the stick first makes a ghost loud and late. After each backbeat, leave it down by the head.",
      newSymbols: ["ghostNote"],
      steps: `
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. |
        snare    | .... x..g .... x... | .... x..g .g.. x... | .... x..g .g.. x... | .... x..g .g.. x..g |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x.x. .... | x... .... x.x. .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |
        snare    | .... x..g .g.. x... | .g.. x..g .... x... | .... x..g .g.. x..g | .g.. x..g .... .... |
        kick     | x... .... ..x. .... | x.x. .... ..x. .... | x.x. .... ..x. .... | x... .... x... .... |
      `,
    },
    {
      title: "Funk Piece",
      focus: "a changing kick line",
      bpm: 85,
      previewBar: 10,
      idea: "The hi-hat holds steady while the kick plays a bass line that keeps changing. A push leads into the second half, where ghost notes fill the gaps.",
      counting: "Count sixteenths. The music goes in pairs of bars: a theme, then a new answer.",
      mistake:
        "A busy foot makes the backbeat wobble. Whatever else happens, land 2 and 4 on the click.",
      steps: `
        crash    | x. .. .. .. |                     |             |                     |
        hhClosed | .. xx xx xx | x.x. x.x. x.x. x.x. | xx xx xx xx | x.x. x.x. x.x. x.x. |
        snare    | .. x. .. x. | .... x... .... x... | .. x. .. x. | .... x... .... x... |
        kick     | x. .. xx .. | x..x .... ..x. .... | x. .. xx .. | x..x ..x. ..x. ...x |

        crash    |             |                     |                     | .... .... .... ..x. |
        hhClosed | xx xx xx xx | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x... |
        snare    | .. x. .. x. | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x. .. xx .. | xx.. .... ..xx .... | x..x ..x. x..x ..x. | x... ...x x... ..x. |

        hhOpen   |                     | .... .... .... ..x. |                     | .... .... .... ..x. |
        hhClosed | .... x.x. x.x. x.x. | x.x. x.x. x.x. x... | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x... |
        snare    | .... x..g .... x... | .... x..g .g.. x... | .... x..g .... x... | .... x... .... x... |
        kick     | .... .... x.x. .... | x..x .... ..x. .... | x... .... x.x. .... | x.xx .... .x.. .... |

        crash    |                     |                     |                     | x. .. .. .. |
        hhClosed | x.x. x.x. x.x. x.x. | x.x. x.x. x.x. x.x. | x.x. x.x. .... .... |             |
        snare    | .... x..g .g.. x... | .... x... .... x... | .... x... rl.l r.l. |             |
        kick     | x.x. .... ..x. .... | x..x ..x. x..x ..x. | x..x ..x. .... .... | x. .. .. .. |
      `,
    },
  ],
};
