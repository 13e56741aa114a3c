import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` after the rest of the screen has appeared. For content below the fold. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
