import { memo, useSyncExternalStore } from "react";

import { BarDrawing } from "@/components/staff";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { BarLayout } from "@/domain/notation/layoutBar";
import type { Run } from "@/domain/run/types";

export type LiveBarProps = {
  layout: BarLayout;
  scale: number;
  run: Run;
  hasGrades: boolean;
  tickDurationMs: number;
  practisedVoices: DrumVoice[] | undefined;
};

/** Subscribes to its own grades, so that a hit renders no other bar. */
export const LiveBar = memo(function LiveBar({
  run,
  hasGrades,
  tickDurationMs,
  ...drawing
}: LiveBarProps) {
  const { subscribe, getSnapshot } = run.getBarGrades(drawing.layout.bar.number);
  const grades = useSyncExternalStore(subscribe, () => (hasGrades ? getSnapshot() : undefined));
  return <BarDrawing {...drawing} timedGrades={grades && { grades, tickDurationMs }} />;
});
