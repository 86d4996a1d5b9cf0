import { useId, useLayoutEffect, useState, type ReactNode } from "react";
import { create } from "zustand";

export type SheetProps = {
  open: boolean;
  title: string;
  /** Called once the sheet has left the screen, whoever closed it. Set `open` to false here, and navigate only now. */
  onClosed: () => void;
  /** Rendered outside the navigator, so they cannot use its hooks. */
  children: ReactNode;
};

/** The sheets that are open or still sliding out, by id. */
export const useSheets = create<Record<string, SheetProps>>(() => ({}));

function withdraw(id: string): void {
  useSheets.setState(({ [id]: _, ...others }) => others, true);
}

/** Hands its content to `SheetStack`, so that a screen with a sheet starts without the gesture libraries. */
export function Sheet({ onClosed, ...props }: SheetProps): null {
  const id = useId();
  const [onScreen, setOnScreen] = useState(false);
  if (props.open && !onScreen) setOnScreen(true);

  function finish(): void {
    setOnScreen(false);
    onClosed();
  }

  useLayoutEffect(() => {
    if (onScreen) useSheets.setState({ [id]: { ...props, onClosed: finish } });
  });
  useLayoutEffect(() => (onScreen ? () => withdraw(id) : undefined), [id, onScreen]);
  return null;
}
