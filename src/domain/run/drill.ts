import type { Profile } from "../grading/types";
import type { BarRange } from "../lesson/types";
import type { DrumVoice } from "../lesson/voices";

/** Run options that the Player opens with. An omitted field keeps its default. */
export type Drill = {
  loop?: BarRange;
  tempoPct?: number;
  profile?: Profile;
  /** The voices to grade; the app plays the others. */
  practisedVoices?: DrumVoice[];
  /** When true, `tempoPct` is the starting tempo. */
  isSpeedBuilderOn?: boolean;
};
