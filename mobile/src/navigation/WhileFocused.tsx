import type { ReactNode } from "react";

/** Goes around a long list on a screen that others cover. On a phone a covered screen keeps its size, and needs nothing. */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return children;
}
