import { useEffect, useMemo, useState } from "react";

import type { Pattern } from "@/domain/lesson/types";
import type { RunInput, RunOptions } from "@/domain/run/types";
import { useActiveInput } from "@/features/kit";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";

/** Creates the screen's run, and feeds it the kit's notes, the options and the settings. */
export function useRun(pattern: Pattern, options: RunOptions) {
  const { audio, clock, createId, createRun, kit } = useServices();
  const settings = useAppSelector(selectSettings);
  const { calibrationMs, reportedOutputLatencyMs, substitutes } = useActiveInput();
  const { latencyOffsetMs } = settings;
  const input = useMemo(
    (): RunInput => ({
      latency: { calibrationMs, reportedOutputLatencyMs, latencyOffsetMs },
      substitutes,
    }),
    [calibrationMs, reportedOutputLatencyMs, latencyOffsetMs, substitutes],
  );
  const [run] = useState(() =>
    createRun({ pattern, options, sound: settings, input, clock, audio, createId }),
  );

  useEffect(() => run.setOptions(options), [run, options]);
  useEffect(() => run.setSound(settings), [run, settings]);
  useEffect(() => run.setInput(input), [run, input]);
  useEffect(
    () => kit.subscribeToNotes(({ hit }) => (hit ? run.addHit(hit) : run.addStray())),
    [kit, run],
  );
  useEffect(() => run.reset, [run]);

  return { run, latency: input.latency };
}
