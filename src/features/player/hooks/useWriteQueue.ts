import { useCallback, useRef, useState } from "react";

import { useAppDispatch } from "@/store/hooks";
import type { AppThunk } from "@/store/store";

/** Commits writes in order, and keeps a failed one for a retry. */
export function useWriteQueue() {
  const dispatch = useAppDispatch();
  const writesRef = useRef<AppThunk[]>([]);
  const commitRef = useRef<Promise<boolean>>(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  /** Resolves to whether the queue is now empty. Concurrent calls share one pass. */
  const commitWrites = useCallback(() => {
    async function drainQueue() {
      for (let write = writesRef.current[0]; write; write = writesRef.current[0]) {
        await dispatch(write);
        writesRef.current.shift();
      }
    }
    function finishCommit(isCommitted: boolean) {
      commitRef.current = null;
      setHasWriteFailed(!isCommitted);
      return isCommitted;
    }
    commitRef.current ??= drainQueue().then(
      () => finishCommit(true),
      () => finishCommit(false),
    );
    return commitRef.current;
  }, [dispatch]);

  const addWrite = useCallback(
    (write: AppThunk) => {
      writesRef.current.push(write);
      void commitWrites();
    },
    [commitWrites],
  );

  function discardWrites() {
    writesRef.current = [];
  }

  return { addWrite, commitWrites, discardWrites, hasWriteFailed };
}
