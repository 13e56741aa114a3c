import type { BarGrades } from "@/domain/grading/types";
import { getTickDurationMs } from "@/domain/lesson/meter";
import type { Pattern } from "@/domain/lesson/types";
import { getBar, splitIntoBars } from "@/domain/notation/bars";
import type { FitOptions } from "@/domain/notation/fitBar";
import { FULL_TEMPO_PCT, getPlayedBpm } from "@/domain/run/tempo";

import { FittedBar } from "./FittedBar";

/** Holds an accented crash and a kick, so that the staff stays in place from bar to bar. */
const MUSIC_RANGE = { top: -5.45, bottom: 7 };

type StaffBarProps = Omit<FitOptions, "minMusicRange"> & {
  pattern: Pattern;
  bar: number;
  grades?: BarGrades;
  /** The tempo at which `grades` were earned. It scales the offsets on the timing strip. */
  tempoPct?: number;
};

/** One bar in a box of a given size. It is redrawn only when that bar or its grades change. */
export function StaffBar({
  pattern,
  bar,
  grades,
  tempoPct = FULL_TEMPO_PCT,
  ...options
}: StaffBarProps) {
  const tickDurationMs = getTickDurationMs(pattern.timeSig, getPlayedBpm(pattern.bpm, tempoPct));
  return (
    <FittedBar
      {...options}
      bar={getBar(splitIntoBars(pattern), bar)}
      minMusicRange={MUSIC_RANGE}
      timedGrades={grades && { grades, tickDurationMs }}
    />
  );
}
