import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 250;

/** Counts against the wall clock, so the time spent in the mail app counts too. */
export function useCountdown(initialSec: number) {
  const [endMs, setEndMs] = useState(() => Date.now() + initialSec * 1000);
  const [remainingSec, setRemainingSec] = useState(initialSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.ceil((endMs - Date.now()) / 1000))),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endMs, isRunning]);

  function restartCountdown(durationSec: number) {
    setEndMs(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }

  return { remainingSec, restartCountdown };
}
