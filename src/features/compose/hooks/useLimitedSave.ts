import { useAsyncAction } from "@/components/ui";
import { useProGate } from "@/features/billing";
import type { SaveOutcome } from "@/store/compositionEdits";
import { useAppDispatch } from "@/store/hooks";
import type { AppThunk } from "@/store/store";

type SaveThunk = AppThunk<Promise<SaveOutcome>>;

/** Runs a save that the free limit can refuse. The Paywall then opens, and a purchase repeats it. */
export function useLimitedSave() {
  const dispatch = useAppDispatch();
  const runWithPro = useProGate();
  const secondAttempt = useAsyncAction((save: SaveThunk) => dispatch(save));
  const firstAttempt = useAsyncAction(async (save: SaveThunk) => {
    secondAttempt.clearError();
    const outcome = await dispatch(save);
    if (outcome === "limitReached") runWithPro("compositions", () => secondAttempt.run(save));
  });
  return {
    run: firstAttempt.run,
    hasFailed: firstAttempt.hasFailed || secondAttempt.hasFailed,
  };
}
