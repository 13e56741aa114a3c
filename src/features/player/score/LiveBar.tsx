import { memo, useSyncExternalStore } from "react";

import { BarDrawing, GradePaths } from "@/components/staff";
import type { BarGrades } from "@/domain/grading/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { BarLayout } from "@/domain/notation/layoutBar";
import type { Observable } from "@/domain/run/observable";
import type { Run } from "@/domain/run/types";

import { useDeferredSnapshot } from "../hooks/useDeferredSnapshot";

export type LiveBarProps = {
  layout: BarLayout;
  scale: number;
  run: Run;
  hasGrades: boolean;
  tickDurationMs: number;
  practisedVoices: DrumVoice[] | undefined;
};

type LiveGradePathsProps = {
  layout: BarLayout;
  source: Observable<BarGrades>;
  tickDurationMs: number;
};

/** The only component that a hit renders at once. */
const LiveGradePaths = memo(function LiveGradePaths({ source, ...props }: LiveGradePathsProps) {
  const grades = useSyncExternalStore(source.subscribe, source.getSnapshot);
  return <GradePaths {...props} grades={grades} />;
});

/** Subscribes to its own grades, so that a hit renders no other bar. */
export const LiveBar = memo(function LiveBar({
  run,
  hasGrades,
  tickDurationMs,
  ...drawing
}: LiveBarProps) {
  const { layout } = drawing;
  const source = run.getBarGrades(layout.bar.number);
  const labelGrades = useDeferredSnapshot(source);
  return (
    <BarDrawing {...drawing} labelGrades={hasGrades ? labelGrades : undefined}>
      {hasGrades && (
        <LiveGradePaths layout={layout} source={source} tickDurationMs={tickDurationMs} />
      )}
    </BarDrawing>
  );
});
