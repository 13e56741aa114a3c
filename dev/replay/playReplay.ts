import { getWorstBarNumber } from "@/domain/coaching/barSummaries";
import { chooseTip } from "@/domain/coaching/tip";
import { createKitDecoder } from "@/domain/midi/kitDecoder";
import { createPresetMapping } from "@/domain/midi/presets";
import { startSimulatedRun } from "@test/simulatedRun";

import type { Replay } from "./replayFile";

/** Plays recorded MIDI packets through the app's decoder, run and coach on a simulated clock. */
export function playReplay({
  lesson,
  profile,
  tempoPct,
  latencyOffsetMs,
  source,
  packets,
}: Replay) {
  const mapping = createPresetMapping(source.name);
  const decoder = createKitDecoder(source.transport === "bluetooth" ? "bleMidi" : "byteStream");
  const { run, advanceTo, advanceToEnd, getOriginMs, getResult } = startSimulatedRun(lesson, {
    options: { profile, tempoPct },
    sound: { countInBars: 1 },
    latency: { latencyOffsetMs },
    substitutes: mapping.substitutes,
  });
  const originMs = getOriginMs();

  for (const { bytes, timestampMs } of packets) {
    advanceTo(timestampMs);
    const packet = { bytes, timestampMs: originMs + timestampMs };
    for (const { hit } of decoder.decodePacket(packet, mapping)) {
      if (hit) run.addHit(hit);
      else run.addStray();
    }
  }
  advanceToEnd();

  const result = getResult();
  const { accuracy, stars, counts, perDrum, strayCount, falseTriggerCount } = result;
  return {
    accuracy,
    stars,
    isPassed: result.failureReason === null,
    counts,
    perDrum,
    strayCount,
    falseTriggerCount,
    worstBarNumber: getWorstBarNumber(result),
    tip: chooseTip(lesson, result),
  };
}
