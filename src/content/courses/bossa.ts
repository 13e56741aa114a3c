import type { CourseSource } from "../types";

export const BOSSA_COURSE: CourseSource = {
  id: "bossa",
  title: "Bossa Nova",
  focus: "cross-stick clave",
  achievement:
    "You can play a bossa nova with all four limbs, turn its clave around, and vary it at performance tempo.",
  previewLessonOrder: 7,
  lessons: [
    {
      title: "Bossa Foot",
      focus: "kick ostinato",
      bpm: 80,
      idea: "Bossa nova comes from Brazil, and it rests on a soft heartbeat in the kick: 1, the “and” of 2, 3, the “and” of 4. A figure that repeats like this is called an ostinato.",
      counting: "Count “ONE and 2 AND THREE and 4 AND”. The eighths are straight, never swung.",
      mistake: "Stamping makes the pairs uneven. Play lightly, with your heel down if that helps.",
      steps: `
        kick     | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |

        hhClosed | x. x. x. x. | x. x. x. x. | x. x. x. x. | x. x. x. .. |
        kick     | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
      `,
    },
    {
      title: "Add the Hi-Hat",
      focus: "eighths over the kick",
      bpm: 80,
      previewBar: 2,
      idea: "Lay even eighths over the ostinato, as quiet and smooth as a shaker. Every kick now has a hi-hat note to land with.",
      counting: "Count “1 and 2 and 3 and 4 and”. The foot comes in pairs: “and-3”, “and-1”.",
      mistake: "The hand gets louder whenever the foot plays. Keep all eight notes at one level.",
      steps: `
        hhClosed | x. x. x. x. | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        kick     | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        hhOpen   |             |             | .. .. .. .x |             |
        hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx x. | xx xx x. .. |
        kick     | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
      `,
    },
    {
      title: "The Three Side",
      focus: "first bar of the clave",
      bpm: 80,
      idea: "The cross-stick plays a two-bar pattern called the clave, said “KLAH-vay”. Its first bar has three notes: 1, the “and” of 2, and 4. Rest your feet for now.",
      counting:
        "Count “ONE and 2 AND 3 and FOUR and”. The cross-stick joins every third hi-hat note.",
      mistake: "The middle note slides onto beat 3. It comes just before that click.",
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | x. .x .. x. |             | x. .x .. x. |             |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        crossStick | x. .x .. x. | x. .x .. x. | x. .x .. x. | x. .x .. x. |
      `,
    },
    {
      title: "The Two Side",
      focus: "second bar of the clave",
      bpm: 80,
      previewBar: 2,
      idea: "The other bar of the clave has two notes: beat 2 and the “and” of 3. It starts with a gap, so it sounds like an answer.",
      counting: "Count “1 and TWO and 3 AND 4 and”.",
      mistake:
        "Playing the second note on 3 gives you the Cuban son clave. In bossa nova it waits one eighth longer.",
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick |             | .. x. .x .. |             | .. x. .x .. |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx .. |
        crossStick | .. x. .x .. | .. x. .x .. | .. x. .x .. | .. x. .x .. |
      `,
    },
    {
      title: "Join the Bars",
      focus: "3-2 clave, hands only",
      bpm: 85,
      phraseBars: 2,
      idea: "The three side and then the two side make the 3-2 clave. Hear its five notes as one tune, two bars long. In bar 5 your right hand moves to the ride.",
      counting:
        "Count “ONE, 2 AND, 3, FOUR; 1, TWO, 3 AND, 4”. The notes are three eighths apart, with one longer gap between the two sides.",
      mistake:
        "An extra cross-stick creeps onto 1 of the second bar. That beat belongs to the cymbal alone.",
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |

        ride       | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx .. |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |
      `,
    },
    {
      title: "Stick and Foot",
      focus: "clave against the kick",
      bpm: 75,
      phraseBars: 2,
      previewBar: 3,
      idea: "Put the clave over the ostinato, without the cymbal. On the three side, the first two notes land with the kick. On the two side, hand and foot never meet.",
      counting: "Count every eighth aloud. The two side goes “foot, hand-foot-foot-hand, foot”.",
      mistake:
        "The foot starts copying the clave. Let it settle in the first two bars, then leave it running.",
      steps: `
        crossStick |             |             | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
      `,
    },
    {
      title: "Full Bossa",
      focus: "three limbs",
      bpm: 90,
      phraseBars: 2,
      idea: "Hi-hat, clave and kick together make the full bossa nova. It should sound effortless, and quiet enough for a singer to whisper over.",
      counting:
        "Count eighths in pairs of bars. Every cross-stick and every kick lands with a hi-hat note.",
      mistake:
        "Trying to follow three parts at once ties you in knots. Read downwards instead: what joins this hi-hat note?",
      steps: `
        hhOpen     |             |             |             | .. .. .. .x |
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx .. |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
      `,
    },
    {
      title: "Turn It Around",
      focus: "2-3 clave",
      bpm: 90,
      phraseBars: 2,
      idea: "Some melodies need the two side first. That is the 2-3 clave: the same two bars in the other order, over the same foot.",
      counting: "Count “1, TWO, 3 AND, 4; ONE, 2 AND, 3, FOUR”.",
      mistake:
        "After a few bars it flips back to 3-2. Each phrase starts with no cross-stick on 1.",
      steps: `
        hhOpen     |             |             |             | .. .. .. .x |
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        crossStick | .. x. .x .. | x. .x .. x. | .. x. .x .. | x. .x .. x. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        crossStick | .. x. .x .. | x. .x .. x. | .. x. .x .. | x. .x .. x. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. x. |
      `,
    },
    {
      title: "Both Feet",
      focus: "pedal against the kick",
      bpm: 85,
      previewBar: 4,
      idea: "Add the hi-hat pedal on 2 and 4. It fits into the gaps of the ostinato, so your feet never land together. Then bring in the ride above them.",
      counting: "Count “1, 2 and 3, 4 and” and think “right, left-right-right, left-right”.",
      mistake:
        "The kick after the pedal comes too soon, like a stumble. They are a full eighth apart.",
      steps: `
        ride    |             |             |             | x. x. x. x. |
        kick    | x. .. x. .. | x. .x x. .x | x. .x x. .x | x. .x x. .x |
        hhPedal | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |

        ride    | x. x. x. x. | xx xx xx xx | xx xx xx xx | xx xx x. .. |
        kick    | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
        hhPedal | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
      `,
    },
    {
      title: "Bossa on the Ride",
      focus: "four limbs",
      bpm: 95,
      phraseBars: 2,
      previewBar: 3,
      idea: "Ride, clave, kick and pedal: four limbs, each with a part of its own. Drummers move to this sound when a solo begins.",
      counting:
        "Count in pairs of bars. The cross-stick meets the pedal twice: on 4 of the three side, and on 2 of the two side.",
      mistake:
        "The left foot tries to follow the left hand. Settle your feet in the first two bars before the clave comes in.",
      steps: `
        ride       | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick |             |             | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |
        hhPedal    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |

        ride       | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx .. |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
        hhPedal    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. .. |
      `,
    },
    {
      title: "New Conversation",
      focus: "varied cross-stick",
      bpm: 105,
      phraseBars: 2,
      previewBar: 3,
      idea: "Brazilian drummers don’t repeat one clave all night; they answer the guitar. Start with the pattern you know, then read three variations on it.",
      counting:
        "Count eighths and read only the cross-stick line. The hi-hat and kick don’t change.",
      mistake: "A run of off-beats starts to rush. Tie each one to its hi-hat note.",
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | x. .x .. x. | .. x. .x .. | x. x. .x .x | .x .. x. x. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx x. .. |
        crossStick | x. .x .. x. | .x .x .. x. | x. x. .x .x | .x .x x. .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .. |
      `,
    },
    {
      title: "Bossa Piece",
      focus: "performance tempo",
      bpm: 120,
      phraseBars: 2,
      previewBar: 9,
      idea: "A bossa at the speed a band would play it. The melody has eight bars on the hi-hat. Then the ride and pedal open the sound out, and the cross-stick starts to talk.",
      counting:
        "At this tempo, feel two slow beats a bar, on 1 and 3, and let the eighths flow between them.",
      mistake: "Faster makes people louder and stiffer. Halve the height of your strokes.",
      steps: `
        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .x .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        hhClosed   | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx x. |
        crossStick | x. .x .. x. | .. x. .x .. | x. x. .x .x | .x .. x. x. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |

        ride       | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .x .x .. x. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x x. .x | x. .x x. .x |
        hhPedal    | .. x. .. x. | .. x. .. x. | .. x. .. x. | .. x. .. x. |

        crash      |             |             |             | .. .. x. .. |
        ride       | xx xx xx xx | xx xx xx xx | x. .x .. x. |             |
        crossStick | x. .x .. x. | .. x. .x .. | x. .x .. x. | .. x. .. .. |
        kick       | x. .x x. .x | x. .x x. .x | x. .x .. x. | .. .x x. .. |
        hhPedal    | .. x. .. x. | .. x. .. x. |             | .. x. .. .. |
      `,
    },
  ],
};
