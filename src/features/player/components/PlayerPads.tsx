import { Pads } from "@/components/pads/Pads";
import type { HitEvent } from "@/domain/grading/types";

import type { Player } from "../hooks/usePlayer";

export function PlayerPads({ player }: { player: Player }) {
  const { run, isRunning, startAudio, padVoices, padsRef } = player;

  function handleHit(hit: HitEvent) {
    run.addHit(hit);
    // After an interruption, nothing else restarts the output until the run resumes.
    if (!isRunning) void startAudio();
  }

  return <Pads ref={padsRef} voices={padVoices} onHit={handleHit} />;
}
