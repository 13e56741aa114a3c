import type { CourseSource } from "../types";

export const HI_HAT_COURSE: CourseSource = {
  id: "hihat",
  title: "Hi-Hat Patterns",
  focus: "open and shut",
  achievement:
    "You can accent, open and pedal the hi-hat, play it in sixteenths, and keep time with all four limbs.",
  previewLessonOrder: 7,
  lessons: [
    {
      title: "Lean on the Beat",
      focus: "accented hi-hat",
      bpm: 85,
      idea: "Make the hi-hat breathe. Play the numbers with the shoulder of the stick on the edge, and each “and” lightly with the tip on top.",
      counting:
        "Count “ONE and TWO and”. The wrist drops for the number, and taps the “and” on its way back up.",
      mistake:
        "A kick on an “and” makes that hi-hat note loud too. Keep the hand light while the foot is strong.",
      steps: `
        hhClosed | Xx Xx Xx Xx | Xx Xx Xx Xx | Xx Xx Xx Xx | Xx Xx Xx Xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. xx .. |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. Xx Xx Xx | Xx Xx Xx Xx | Xx Xx Xx Xx | Xx Xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. xx .. | x. .x x. .. | x. .. xx .x | x. .. x. .. |
      `,
    },
    {
      title: "Only the Ands",
      focus: "off-beat hi-hat",
      bpm: 90,
      previewBar: 3,
      idea: "Take the hi-hat off the numbers and leave it on every “and”. It now takes turns with the kick and snare, which is the lift in ska and dance music.",
      counting: "Count “1 AND 2 AND”, or say “boom-tss, tap-tss”.",
      mistake:
        "The hand drifts back onto the click. Lift the stick on each number, as if the foot had pushed it up.",
      steps: `
        hhClosed | .x .x .x .x | .x .x .x .x | .x .x .x .x | .x .x .x .x |
        snare    |             |             | .. x. .. x. | .. x. .. x. |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |

        crash    |             |             |             | .. .. x. .. |
        hhClosed | .x .x .x .x | .x .x .x .x | .x .x .x .x | .x .x .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. x. x. | .. x. .. .. |
        kick     | x. .. x. .. | x. .. x. .. | x. x. x. x. | x. x. x. .. |
      `,
    },
    {
      title: "Left Foot",
      focus: "pedal on 2 and 4",
      bpm: 80,
      previewBar: 3,
      idea: "Your left foot has a voice of its own. Lift it and press the hi-hat pedal down for a short “chick” on 2 and 4. With the kick on 1 and 3, your feet are walking.",
      counting:
        "Count “1, 2, 3, 4” and think “right, left, right, left”. Lift the left foot while the right one plays.",
      mistake:
        "A slow press makes no sound, or a late one. Step down firmly and stay down for a moment.",
      newSymbols: ["hhPedal"],
      steps: `
        ride    |             |             | x. x. x. x. | x. x. x. x. |
        kick    | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |
        hhPedal | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |

        crash   |             |             |             | .. .. x. .. |
        snare   | .. x. .. x. | .. x. .. x. | rl r. rl r. | rl rl .. .. |
        kick    | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |
        hhPedal | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
      `,
    },
    {
      title: "Four Limbs",
      focus: "pedal under a ride beat",
      bpm: 75,
      previewBar: 3,
      idea: "Play the rock beat on the ride, and keep the pedal going on 2 and 4. All four limbs are now at work. The lesson adds them one at a time.",
      counting:
        "Count eighths. Think in sides: right foot on 1 and 3, left hand and left foot together on 2 and 4.",
      mistake:
        "The left foot stops when the kick gets busy. Sit back so that the stool, not your feet, holds your weight.",
      steps: `
        ride    | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare   |             |             | .. x. .. x. | .. x. .. x. |
        kick    |             | x. .. x. .. | x. .. x. .. | x. .. x. .. |
        hhPedal | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |

        crash   | x. .. .. .. |             |             | .. .. x. .. |
        ride    | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare   | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick    | x. .. xx .. | x. .. xx .. | x. .x x. .. | x. .. x. .. |
        hhPedal | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
      `,
    },
    {
      title: "Open and Shut",
      focus: "open on 4&",
      bpm: 75,
      idea: "Ease your left foot up as you hit the last eighth of the bar, and the hi-hat sizzles. Press down again on 1, as the stick plays the next note.",
      counting: "Count “4 AND 1” and think “tap, open, shut”. Both feet go down together on 1.",
      mistake:
        "Lifting too soon opens the note on 4 as well. Raise your toes only a little, at the last moment.",
      newSymbols: ["hhOpen", "hiHatClosing"],
      steps: `
        hhOpen   | .. .. .. .x | .. .. .. .x |             | .. .. .. .x |
        hhClosed | xx xx xx x. | xx xx xx x. | xx xx xx xx | xx xx xx x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. xx .. |

        crash    |             |             |             | .. .. x. .. |
        hhOpen   | .. .. .. .x | .. .. .. .x | .. .. .. .x |             |
        hhClosed | xx xx xx x. | xx xx xx x. | xx xx xx x. | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. xx .. | x. .x x. .. | x. .. xx .. | x. .. x. .. |
      `,
    },
    {
      title: "Move the Opening",
      focus: "closing with the snare",
      bpm: 80,
      idea: "Open on the “and” just before a backbeat, so that the hi-hat snaps shut with the snare. Try it before 4, then before 2, then both.",
      counting: "Count “3 AND 4”, then “1 AND 2”. The left foot and left hand come down together.",
      mistake:
        "A late foot smears the sizzle over the snare. Think of the closing as a note of its own.",
      steps: `
        hhOpen   | .. .. .x .. | .. .. .x .. | .x .. .. .. | .x .. .. .. |
        hhClosed | xx xx x. xx | xx xx x. xx | x. xx xx xx | x. xx xx xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .x x. .. |

        crash    |             |             |             | .. .. x. .. |
        hhOpen   | .. .. .x .. | .x .. .x .. | .x .. .x .. | .x .. .. .. |
        hhClosed | xx xx x. xx | x. xx x. xx | x. xx x. xx | x. xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. xx .. | x. .. x. .. | xx .. xx .. | x. .. x. .. |
      `,
    },
    {
      title: "Disco",
      focus: "every & open",
      bpm: 100,
      previewBar: 3,
      idea: "Open every “and” and close every number, over four on the floor. It is easier than it looks, because both feet move down together on each click.",
      counting: "Count “1 AND 2 AND”, or say “pea-soup, pea-soup”.",
      mistake: "Opening wide leaves no time to close. Keep the cymbals close enough to touch.",
      steps: `
        hhOpen   |             | .. .. .. .x | .x .x .x .x | .x .x .x .x |
        hhClosed | xx xx xx xx | xx xx xx x. | x. x. x. x. | x. x. x. x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |

        crash    |             |             |             | x. .. .. .. |
        hhOpen   | .x .x .x .x | .x .x .x .x | .x .x .. .. |             |
        hhClosed | x. x. x. x. | x. x. x. x. | x. x. x. .. |             |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. rl |             |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. .. .. .. |
      `,
    },
    {
      title: "One-Hand Sixteenths",
      focus: "a flowing right hand",
      bpm: 60,
      idea: "In a slow soul groove, the right hand plays all sixteen notes by itself. The kick and snare stay where they always were.",
      counting:
        "Count “1 e and a”. The snare lands with the first of the four notes on 2 and on 4.",
      mistake: "A tight grip tires and drags by bar 5. Keep the stick low and let it rebound.",
      steps: `
        hhClosed | xxxx xxxx xxxx xxxx | xxxx xxxx xxxx xxxx | xxxx xxxx xxxx xxxx | xxxx xxxx xxxx x.x. |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x.x. .... | x... .... x.x. .... |

        crash    |                     |                     |                     | .... .... x... .... |
        hhClosed | xxxx xxxx xxxx xxxx | xxxx xxxx xxxx xxxx | xxxx xxxx xxxx xxxx | xxxx xxxx .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... ..x. x... .... | x... .... x.x. .... | x... ..x. x... ..x. | x... .... x... .... |
      `,
    },
    {
      title: "Two-Hand Sixteenths",
      focus: "right hand to the snare",
      bpm: 80,
      idea: "At faster tempos, share the sixteenths between both hands on the hi-hat. Your right hand drops to the snare for 2 and 4, so there is no hi-hat on those notes.",
      counting: "Count “1 e and a, TWO e and a”. The hands alternate without a break.",
      mistake:
        "The “e” after the snare goes missing. Your left hand stays over the hi-hat and never stops.",
      steps: `
        hhClosed | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .... |
        snare    | .... r... .... r... | .... r... .... r... | .... r... .... r... | .... r... .... r... |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... x... .... |

        crash    |                     |                     |                     | x... .... .... .... |
        hhClosed | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .... |                     |
        snare    | .... r... .... r... | .... r... .... r... | .... r... .... rlrl |                     |
        kick     | x... x... x... x... | x... x... x... x... | x... x... x... x... | x... .... .... .... |
      `,
    },
    {
      title: "Gallop",
      focus: "1 &a on the hi-hat",
      bpm: 75,
      previewBar: 2,
      idea: "Put an eighth and two sixteenths on the hi-hat, all with your right hand. The two quick notes run into the next beat, like hooves.",
      counting: "Count “1, and-a 2, and-a 3”. Feel it in threes that end on the click: “and-a-2”.",
      mistake:
        "The quick pair starts too soon. The “and” is exactly where it was in the rock beat.",
      steps: `
        hhClosed | x.xx x.x. x.xx x.x. | x.xx x.xx x.xx x.xx | x.xx x.xx x.xx x.xx | x.xx x.xx x.xx x... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... x... |
        kick     | x... .... x... .... | x... .... x... .... | x... .... x... .... | x... .... x.x. .... |

        crash    | x... .... .... .... |                     |                     | .... .... x... .... |
        hhClosed | .... x.xx x.xx x.xx | x.xx x.xx x.xx x.xx | x.xx x.xx x.xx x.xx | x.xx x.xx .... .... |
        snare    | .... x... .... x... | .... x... .... x... | .... x... .... x... | .... x... .... .... |
        kick     | x... .... x... .... | x... .... x.x. .... | x... ..x. x... .... | x... .... x... .... |
      `,
    },
    {
      title: "Ring the Bell",
      focus: "ride bell",
      bpm: 90,
      previewBar: 3,
      idea: "The dome in the middle of the ride is the bell. Strike it with the shoulder of the stick for a clear ping, first alone and then in turn with the body of the cymbal.",
      counting:
        "Count eighths. The bell has the numbers until bar 7, where it moves to each “and”.",
      mistake:
        "A big reach makes the bell late. Play the other notes close beside it, so that a turn of the wrist is enough.",
      newSymbols: ["rideBell"],
      steps: `
        rideBell | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |
        ride     |             |             | .x .x .x .x | .x .x .x .x |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. xx .. |

        crash    |             |             |             | .. .. x. .. |
        rideBell | x. x. x. x. | x. x. x. x. | .x .x .x .x | .x .x .. .. |
        ride     | .x .x .x .x | .x .x .x .x | x. x. x. x. | x. x. .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .x x. .. | x. .. xx .. | x. x. x. x. | x. x. x. .. |
      `,
    },
    {
      title: "Dance Piece",
      focus: "switching cymbal patterns",
      bpm: 95,
      previewBar: 10,
      idea: "The kick stays on all four beats while the cymbals build the track: off-beats, two-hand sixteenths, disco openings and, at the peak, the bell.",
      counting: "Count bars in fours. Each group of four has a cymbal pattern of its own.",
      mistake:
        "The tempo jumps when the pattern changes. Your foot is the anchor: keep it on the click and fit the hands to it.",
      steps: `
        hhClosed | .x .x .x .x | .x .x .x .x | .x .x .x .x | .x .x .x .. |
        snare    |             |             | .. x. .. x. | .. x. .. rl |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |

        hhClosed | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .lrl | rlrl .lrl rlrl .lrl | rlrl .lrl .... .... |
        snare    | .... r... .... r... | .... r... .... r... | .... r... .... r... | .... r... r.l. r.l. |
        kick     | x... x... x... x... | x... x... x... x... | x... x... x... x... | x... x... x... x... |

        crash    | x. .. .. .. |             |             |             |
        hhOpen   | .. .x .x .x | .x .x .x .x | .x .x .x .x | .x .x .. .. |
        hhClosed | .. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. rl |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |

        crash    | x. .. .. .. |             |                     | x. .. .. .. |
        rideBell | .. .x .x .x | .x .x .x .x | ..x. ..x. .... .... |             |
        ride     | .. x. x. x. | x. x. x. x. | x... x... .... .... |             |
        snare    | .. x. .. x. | .. x. .. x. | .... x... r.rl .... |             |
        floorTom |             |             | .... .... .... r.l. |             |
        kick     | x. x. x. x. | x. x. x. x. | x... x... x... x... | x. .. .. .. |
      `,
    },
  ],
};
