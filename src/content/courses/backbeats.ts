import type { CourseSource } from "../types";

export const BACKBEATS_COURSE: CourseSource = {
  id: "backbeats",
  title: "Backbeats",
  focus: "rock, pop and soul",
  achievement:
    "You can play the beats behind most rock, pop and soul songs, change sound between sections, and come back from a fill.",
  previewLessonOrder: 2,
  lessons: [
    {
      title: "Four on the Floor",
      focus: "kick on every beat",
      bpm: 90,
      previewBar: 2,
      idea: "The kick plays all four beats under the rock beat. On 2 and 4, called the backbeat, three limbs now land together.",
      counting:
        "Count “1 and 2 and 3 and 4 and”. Your foot plays every number, exactly with the click.",
      mistake:
        "The kick drags behind the snare on 2 and 4. Aim for one thick sound, not two thin ones.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        snare    |             | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. x. x. | .. x. .. .. |
        kick     | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. .. |
      `,
    },
    {
      title: "Double Up",
      focus: "kick on 3 and 3&",
      bpm: 80,
      idea: "Add a second kick straight after beat 3. It is the first time your foot plays between two clicks, and it still lands with a hi-hat note.",
      counting: "Count “1 and 2 and 3 AND 4 and”, or say “boom, tap, boom-boom, tap”.",
      mistake:
        "The two kicks bunch together. They are as far apart as two hi-hat notes, so match each one to your hand.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. xx .. | x. .. xx .. | x. .. xx .. | x. .. x. .. |

        crash    | x. .. .. .. |             |             |             |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. xx .. | x. .. xx .. | xx .. xx .. | x. .. xx .. |
      `,
    },
    {
      title: "Lead into Three",
      focus: "kick on 2&",
      bpm: 80,
      idea: "Move the extra kick in front of beat 3, to the “and” of 2. It comes straight after the snare and rolls the beat forward.",
      counting:
        "Count “1 and 2 AND 3 and 4 and”. Snare, kick, kick fall on three hi-hat notes in a row.",
      mistake:
        "The kick jumps in on top of the snare. Let the snare speak, then play the foot with the next hi-hat note.",
      newSymbols: ["eighthNote", "eighthRest"],
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .x x. .. | x. .x x. .. | x. .x x. .. | x. .x x. .. |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .x x. .. | x. .. xx .. | x. .x xx .. | x. .x x. .. |
      `,
    },
    {
      title: "Over the Barline",
      focus: "kick on 4&",
      bpm: 85,
      idea: "A kick on the very last eighth of the bar is a pickup: it belongs to the beat 1 that follows, and pulls you into the next bar.",
      counting: "Count “4 AND 1” as one word. Read a little ahead, past the barline.",
      mistake:
        "It is tempting to pause at the barline. A barline takes no time, so the two kicks are only an eighth apart.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .x | x. .. x. .x | x. .. x. .x | x. .. xx .x |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. x. .x | x. .. x. .. | x. .x x. .x | x. .. x. .. |
      `,
    },
    {
      title: "Question and Answer",
      focus: "two-bar phrase",
      bpm: 85,
      phraseBars: 2,
      previewBar: 2,
      idea: "Many grooves last two bars. The first asks a plain question, and the second answers with a busier kick. Here the question stays and the answer changes.",
      counting:
        "Count the bars in pairs: “1 2 3 4, 2 2 3 4”. Use each question bar to read the answer.",
      mistake:
        "Playing from memory gives you the last answer again. Keep your eyes on the kick line.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | xx .x x. .. | x. .. x. .. | xx .. xx .x |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .. x. .. | xx .x xx .. | x. .. x. .. | xx .x x. .. |
      `,
    },
    {
      title: "Half Time",
      focus: "snare on 3",
      bpm: 100,
      idea: "Play one snare a bar, on beat 3. The tempo is the same, but the groove feels half as fast and twice as heavy.",
      counting: "Count “1 and 2 and THREE and 4 and”. The hi-hat keeps all eight notes.",
      mistake: "Habit brings the left hand down on 2. Hold the stick up and wait for 3.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | .. .. x. .. | .. .. x. .. | .. .. x. .. | .. .. x. .. |
        kick     | x. .. .. .. | x. .x .. .. | x. .. .. .. | x. .x .. .x |

        crash    | x. .. .. .. |             |             | x. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | .. xx .. .. |
        snare    | .. .. x. .. | .. .. x. .. | .. .. x. .. | .. .. x. .. |
        kick     | x. .. .. .. | xx .. .. .x | x. .x .. x. | x. .x .. .. |
      `,
    },
    {
      title: "Soul Stomp",
      focus: "snare on every beat",
      bpm: 105,
      idea: "Sixties soul records drive along with the snare on all four beats. Once your hands are steady, the kick skips into the gaps between them.",
      counting:
        "Count “1 and 2 and 3 and 4 and”. Both hands play the numbers; the hi-hat plays each “and”.",
      mistake: "This beat loves to speed up. Keep the strokes small and sit on the click.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. x. |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. .x .x |

        crash    |             |             |             | x. .. x. .. |
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx .. .. |             |
        snare    | x. x. x. x. | x. x. x. x. | x. x. rl rl | .. x. .. .. |
        kick     | x. .. .x .. | x. .. .x .x | x. .. .. .. | x. .. x. .. |
      `,
    },
    {
      title: "Surf Beat",
      focus: "snare on 2&",
      bpm: 100,
      idea: "Double the first backbeat: snare on 2 and its “and”, then a single one on 4. It is the handclap of surf and early pop.",
      counting: "Count “1 and TWO AND 3 and FOUR and”, or say “boom, tap-tap, boom, tap”.",
      mistake:
        "The second snare bounces in early. Play two real strokes, each together with the hi-hat.",
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare    | .. xx .. x. | .. xx .. x. | .. xx .. x. | .. xx .. xx |
        kick     | x. .. x. .. | x. .. x. .. | x. .. x. .. | x. .. x. .. |

        crash    | x. .. .. .. |             |             | .. .. x. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. xx .. x. | .. xx .. x. | .. xx .. xx | .. xx .. .. |
        kick     | x. .. x. .. | x. .. xx .. | x. .. xx .. | x. .. x. .. |
      `,
    },
    {
      title: "Over to the Ride",
      focus: "ride cymbal",
      bpm: 90,
      previewBar: 3,
      idea: "Move your right hand to the ride, the big cymbal on your right. The pattern is the same, but the sound opens out. Play with the tip, halfway between edge and centre.",
      counting: "Count eighths as before. Change cymbal in the gap between “4 and” and “1”.",
      mistake:
        "The last note before the move gets dropped. Finish the bar, then swing your arm across in one motion.",
      newSymbols: ["ride"],
      steps: `
        hhClosed | xx xx xx xx | xx xx xx xx |             |             |
        ride     |             |             | xx xx xx xx | xx xx xx xx |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick     | x. .. x. .. | x. .. xx .. | x. .. x. .. | x. .. xx .. |

        crash    |             |             |             | .. .. x. .. |
        hhClosed | xx xx xx xx |             |             |             |
        ride     |             | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        kick     | x. .x x. .. | x. .x x. .. | x. .. xx .x | x. .. x. .. |
      `,
    },
    {
      title: "Quiet Verse",
      focus: "cross-stick",
      bpm: 75,
      idea: "For a quiet verse, lay your left stick across the snare, rest your palm on the head and click the stick on the rim. On many electronic kits you just tap the rim.",
      counting: "Count eighths. The cross-stick takes the snare’s place on 2 and 4.",
      mistake:
        "Playing softly often turns into playing slowly. Make the strokes smaller, and keep them on the click.",
      newSymbols: ["crossStick"],
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. xx |
        kick       | x. .. x. .. | x. .x x. .. | x. .. x. .. | x. .x x. .. |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        ride       |             |             |             | .. .. x. .. |
        crossStick | .. x. .. x. | .. x. .. x. | .. xx .. x. | .. x. .. .. |
        kick       | x. .. x. .x | x. .x x. .. | x. .. x. .x | x. .x x. .. |
      `,
    },
    {
      title: "First Fill",
      focus: "a fill, then back",
      bpm: 85,
      previewBar: 4,
      idea: "A fill is a short break from the beat that leads into the next phrase. Leave the hi-hat on 3, play four eighths on the drums, and be back on 1.",
      counting: "Count straight through: “1 and 2 and” is the beat, “3 and 4 and” is the fill.",
      mistake:
        "Nearly everyone rushes a fill. These are the same eighths your hi-hat was playing, and the 1 after them matters most.",
      steps: `
        hhClosed | xx xx xx xx | xx xx .. .. | xx xx xx xx | xx xx .. .. |
        tom1     |             |             |             | .. .. .. rl |
        snare    | .. x. .. x. | .. x. rl rl | .. x. .. x. | .. x. rl .. |
        kick     | x. .. x. .. | x. .. .. .. | x. .. x. .. | x. .. .. .. |

        crash    | x. .. .. .. |             |             | x. .. .. .. |
        hhClosed | .. xx xx xx | xx xx xx xx | xx xx .. .. |             |
        tom1     |             |             | .. .. rl .. |             |
        snare    | .. x. .. x. | .. x. .. x. | .. x. .. .. |             |
        floorTom |             |             | .. .. .. rl |             |
        kick     | x. .. x. .. | x. .. xx .. | x. .. .. .. | x. .. .. .. |
      `,
    },
    {
      title: "Verse and Chorus",
      focus: "a sound for each section",
      bpm: 95,
      previewBar: 10,
      idea: "Shape a song with your sounds. The verse is hi-hat and cross-stick. A fill in bar 8 opens into a chorus on the ride with a full snare.",
      counting: "Count bars in fours. The verse is bars 1 to 8 and the chorus is bars 9 to 16.",
      mistake:
        "Turning the left stick back from cross-stick takes a moment. Lift it straight after beat 2 of bar 8.",
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |
        kick       | x. .. x. .. | x. .x x. .. | x. .. x. .. | x. .x x. .x |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx .. .. |
        snare      |             |             |             | .. .. rl .. |
        crossStick | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
        floorTom   |             |             |             | .. .. .. rl |
        kick       | x. .. x. .. | x. .x x. .. | x. x. x. x. | x. x. x. x. |

        crash      | x. .. .. .. |             |             |             |
        ride       | .. xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        snare      | .. x. .. x. | .. xx .. x. | .. x. .. x. | .. x. .. x. |
        kick       | x. .. xx .. | x. .. xx .. | x. .. xx .. | x. .x x. .x |

        crash      | x. .. .. .. |             |             | x. .. .. .. |
        ride       | .. xx xx xx | xx xx xx xx |             |             |
        tom1       |             |             | .. .. rl .. |             |
        snare      | .. x. .. x. | x. x. x. x. | rl rl .. .. |             |
        floorTom   |             |             | .. .. .. rl |             |
        kick       | x. .. xx .. | x. .. .x .x | x. x. x. x. | x. .. .. .. |
      `,
    },
  ],
};
