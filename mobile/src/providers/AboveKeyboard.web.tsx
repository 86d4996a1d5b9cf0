import type { ReactNode } from "react";

/** A browser makes room for the keyboard itself. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
