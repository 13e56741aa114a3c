import { memo, useSyncExternalStore } from "react";

import { BarDrawing, GradePaths } from "@/components/staff";
import type { BarGrades } from "@/domain/grading/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { BarLayout } from "@/domain/notation/layoutBar";
import type { Observable } from "@/domain/run/observable";

import { useDeferredSnapshot } from "../hooks/useDeferredSnapshot";

type LiveGradePathsProps = {
  layout: BarLayout;
  grades: Observable<BarGrades>;
  tickDurationMs: number;
};

export type LiveBarProps = LiveGradePathsProps & {
  scale: number;
  practisedVoices: DrumVoice[] | undefined;
};

/** The only component that a hit renders at once. */
const LiveGradePaths = memo(function LiveGradePaths({ grades, ...props }: LiveGradePathsProps) {
  const snapshot = useSyncExternalStore(grades.subscribe, grades.getSnapshot);
  return <GradePaths {...props} grades={snapshot} />;
});

/** Subscribes to its own grades, so that a hit renders no other bar. */
export const LiveBar = memo(function LiveBar({ grades, tickDurationMs, ...drawing }: LiveBarProps) {
  const labelGrades = useDeferredSnapshot(grades);
  return (
    <BarDrawing {...drawing} labelGrades={labelGrades}>
      <LiveGradePaths layout={drawing.layout} grades={grades} tickDurationMs={tickDurationMs} />
    </BarDrawing>
  );
});
