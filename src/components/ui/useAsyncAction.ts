import { useRef, useState } from "react";

/** Tracks a button's asynchronous action. `run` ignores a second tap while the first is pending. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  // A ref as well as state: two taps can arrive before React renders again.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await action(...parameters);
    } catch (actionError) {
      setError(actionError);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return {
    run,
    isPending,
    error,
    hasFailed: error !== undefined,
    clearError: () => setError(undefined),
  };
}
