import type { CourseSource } from "../types";

export const PULSE_COURSE: CourseSource = {
  id: "pulse",
  title: "Pulse and First Beat",
  focus: "start here",
  achievement:
    "You can hold a pulse, read quarter and eighth notes, and play a rock beat from the first crash to the last.",
  previewLessonOrder: 5,
  lessons: [
    {
      title: "Find the Pulse",
      focus: "snare on every beat",
      bpm: 80,
      idea: "Music has a steady pulse, like footsteps. Each click you hear is one beat. Hit the snare once on every click, just as the cursor reaches each note.",
      counting:
        "Say “1, 2, 3, 4” out loud, one number for each click. Bars 4 and 8 end with a silent beat: say the 4, but don’t play it.",
      mistake:
        "Waiting to hear the click before you move makes you late. Keep the stick swinging, so that it lands with the click.",
      newSymbols: ["percussionClef", "4/4", "snare", "quarterNote", "quarterRest", "sticking"],
      steps: `
        snare | r r r r | r r r r | l l l l | l l l . |

        snare | r l r l | r l r l | r l r l | r l r . |
      `,
    },
    {
      title: "Add Your Foot",
      focus: "kick on 1 and 3",
      bpm: 80,
      idea: "Your right foot plays the kick on 1 and 3, and the snare answers on 2 and 4. This low-high conversation is under nearly every song you know.",
      counting:
        "Count “1, 2, 3, 4” and think “boom, tap, boom, tap”. While the foot plays, the hands have a rest written above it, and the other way round.",
      mistake:
        "The pedal takes longer to land than a stick does. Leave your foot on it and start the stroke a little sooner.",
      newSymbols: ["kick", "halfRest"],
      steps: `
        snare | . x . x | . x . x | . x . x | . x x x |
        kick  | x . x . | x . x . | x . x . | x . . . |

        snare | . x . x | . x . x | . . x x | . x . . |
        kick  | x . x . | x . x . | x x . . | x . x . |
      `,
    },
    {
      title: "Hands Together",
      focus: "hi-hat with snare",
      bpm: 80,
      previewBar: 2,
      idea: "Your right hand crosses over to the hi-hat and plays every beat. Your left joins it on the snare on 2 and 4.",
      counting: "Count “1, 2, 3, 4” and think “right, both, right, both”.",
      mistake:
        "If you hear “fl-am”, one stick landed first. Lift both to the same height and drop them as one.",
      newSymbols: ["hhClosed", "sharedStem"],
      steps: `
        hhClosed | x x x x | x x x x | x x x x | x x x x |
        snare    |         | . x . x | . x . x | . x x x |

        hhClosed | x x x x | x x x x | x x x x | x x x . |
        snare    | . x . x | . x . x | . . x x | . x x . |
      `,
    },
    {
      title: "Three Limbs",
      focus: "kick under both hands",
      bpm: 80,
      idea: "Put the last two lessons together. The hi-hat plays every beat, with the kick under it on 1 and 3 and the snare on 2 and 4. Notes that line up vertically sound together.",
      counting:
        "Count “1, 2, 3, 4”. The right hand never changes; only its partner does: foot, left hand, foot, left hand.",
      mistake:
        "The right hand tends to stop when the foot comes in. Let the hi-hat lead, and hang the other two on it.",
      steps: `
        hhClosed | x x x x | x x x x | x x x x | x x x x |
        snare    | . x . x | . x . x | . x . x | . x x x |
        kick     | x . x . | x . x . | x . x . | x . . . |

        hhClosed | x x x x | x x x x | x x x x | x x x . |
        snare    | . x . x | . x . x | . . . x | . x . . |
        kick     | x . x . | x . x . | x x x . | x . x . |
      `,
    },
    {
      title: "Your First Rock Beat",
      focus: "eighth-note hi-hat",
      bpm: 70,
      idea: "The hi-hat now plays twice on every beat, while the kick and snare stay where they were. This is the beat behind thousands of rock and pop songs.",
      counting:
        "Count “1 and 2 and 3 and 4 and”. Under the staff, “and” is written &. The hi-hat plays every word; the click marks only the numbers.",
      mistake: "The foot wants to follow the busier hand. On every “and”, the hi-hat plays alone.",
      newSymbols: ["eighthNotes"],
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |

        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx x. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. x. x. | .. x. .. .. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. .. .. | x. .. x. .. |
      `,
    },
    {
      title: "Leave a Space",
      focus: "quarter rests",
      bpm: 80,
      previewBar: 2,
      idea: "So far, the whole kit has only stopped at the end of a phrase. Now it stops in the middle of a bar and comes back in time. A silence is as long as the note it replaces.",
      counting:
        "Count all four beats in every bar. Say the played beats out loud and whisper the silent ones.",
      mistake: "Most people cut a rest short and come in early. Play the silent beat in the air.",
      steps: `
        snare    | x. x. x. .. | x. x. .. x. | x. .. x. x. | x. .. x. .. |

        hhClosed | xx xx x. .. | xx xx xx xx | x. .. xx xx |             |
        snare    | .. x. .. .. | .. x. .. x. | .. .. .. x. | .. .. x. .. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. .. .. |
      `,
    },
    {
      title: "Right, Left",
      focus: "single strokes",
      bpm: 80,
      idea: "Single strokes take turns: right, left, right, left. It is the first rudiment, and most fills are made from it. Follow the R and L under the notes.",
      counting:
        "Count “1 and 2 and 3 and 4 and”. The right hand plays the numbers and the left plays every “and”.",
      mistake:
        "The weaker hand comes in soft and late. Lift both sticks equally, until you can’t hear which is which.",
      steps: `
        snare | rl rl rl rl | rl rl r. .. | rl rl rl rl | rl rl rl r. |

        snare | rl rl rl rl | rl r. rl r. | rl rl rl rl | rl rl r. .. |
        kick  | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |
      `,
    },
    {
      title: "Change Gear",
      focus: "quarters into eighths",
      bpm: 80,
      previewBar: 3,
      idea: "Switch between one note a beat and two. The pulse stays the same; only the number of notes inside it changes. Look for the beam to see a change coming.",
      counting:
        "Keep counting “1 and 2 and” all the way through, even when you play only the numbers.",
      mistake:
        "Eighths tend to run away, and the quarters after them come early. The click is the same in both gears.",
      steps: `
        snare    | r. l. r. l. | rl rl rl rl | r. l. rl rl | rl rl r. l. |

        hhClosed | x. x. x. x. | xx xx xx xx |             |             |
        snare    | .. x. .. x. | .. x. .. x. | r. rl r. rl | rl rl r. .. |
        kick     | x. .. x. .. | x. .. x. .. |             | .. .. x. .. |
      `,
    },
    {
      title: "Two Each",
      focus: "double strokes",
      bpm: 75,
      idea: "Double strokes give each hand two notes in a row: right, right, left, left. Play both from the wrist. They should sound just like singles.",
      counting: "Count “1 and 2 and”. The right hand has “1 and”, the left has “2 and”, and so on.",
      mistake:
        "The second note of each pair drops in early and weak. Give it a full stroke of its own.",
      steps: `
        snare | rr ll rr ll | rr ll r. l. | rr ll rr ll | rr l. rr l. |

        snare | rr ll rr ll | r. ll r. ll | rr ll rr ll | rr ll r. .. |
        kick  | x. .. x. .. | x. .. x. .. | x. x. x. x. | x. .. x. .. |
      `,
    },
    {
      title: "Meet the Toms",
      focus: "around the toms",
      bpm: 80,
      previewBar: 3,
      idea: "The toms run from high to low across the kit, and so do their notes on the staff: the higher the drum, the higher the note. Travel down them, then play a tune on them.",
      counting:
        "Count “1 and 2 and 3 and 4 and”. You always move to a new drum on a number, with your right hand.",
      mistake:
        "A late first note means you set off late. Look at the next drum while you finish this one.",
      newSymbols: ["tom1", "tom2", "floorTom"],
      steps: `
        tom1     | .. .. r. l. |             | .. rl .. .. |             |
        tom2     |             | r. l. .. .. | .. .. rl .. |             |
        snare    | r. l. .. .. |             | rl .. .. .. |             |
        floorTom |             | .. .. r. l. | .. .. .. rl | r. l. r. .. |

        tom1     | rl r. .. .. |             | .. rl .. .. |             |
        tom2     | .. .. rl r. | rl r. .. .. | .. .. rl .. |             |
        snare    |             |             | rl .. .. .. |             |
        floorTom |             | .. .. rl r. | .. .. .. rl | r. .. r. .. |
        kick     |             |             |             | x. .. x. .. |
      `,
    },
    {
      title: "Crash on One",
      focus: "crash with kick",
      bpm: 80,
      idea: "A crash marks the start of a phrase. Your right hand leaves the hi-hat to hit it on 1, and the kick lands with it to give it weight.",
      counting:
        "Count “CRASH, 2 and 3 and 4 and”. The crash lasts the whole first beat, which is your time to get back.",
      mistake:
        "Watching the cymbal makes you late for 2. Glance off its edge and keep the hand moving.",
      newSymbols: ["crash"],
      steps: `
        crash    | x. .. .. .. |             | x. .. .. .. |             |
        hhClosed | .. xx xx xx | xx xx xx xx | .. xx xx xx | xx xx xx x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |

        crash    | x. .. .. .. | x. .. .. .. | x. .. .. .. | x. .. x. .. |
        hhClosed | .. xx xx xx | .. xx xx xx | .. xx xx x. |             |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |
      `,
    },
    {
      title: "First Piece",
      focus: "two sections",
      bpm: 85,
      previewBar: 9,
      idea: "A whole piece, in two sections of eight bars. The first is calm, with quarter notes on the hi-hat. A run round the toms lifts you into the second, a full rock beat.",
      counting:
        "Count the bars in fours: “1 2 3 4, 2 2 3 4, 3 2 3 4, 4 2 3 4”. Something changes in every fourth bar.",
      mistake:
        "Louder is not faster. When the eighths arrive in bar 9, listen for the click under your snare.",
      steps: `
        crash    | x. .. .. .. |             |             |             |
        hhClosed | .. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |

        hhClosed | x. x. x. x. | x. x. x. x. | x. x. x. x. |             |
        tom1     |             |             |             | .. rl .. .. |
        tom2     |             |             |             | .. .. rl .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | rl .. .. .. |
        floorTom |             |             |             | .. .. .. rl |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. |             |

        crash    | x. .. .. .. |             |             |             |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. rl rl |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. .. .. |

        crash    | x. .. .. .. |             |             | x. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx |             |             |
        tom1     |             |             | .. .. rl .. |             |
        snare    | .. x. .. x. | .. x. .. x. | rl r. .. .. | .. x. .. .. |
        floorTom |             |             | .. .. .. r. |             |
        kick     | x. .. x. .. | x. .. x. .. |             | x. .. x. .. |
      `,
    },
  ],
};
