import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

export type OverlayProps = {
  label: string;
  /** Android's back button, the Escape key, or VoiceOver's scrub. */
  onEscape: () => void;
  fades?: boolean;
  children: ReactNode;
};

/** Covers the app, and keeps touches, focus and screen readers to itself. */
export function Overlay({ label, onEscape, fades, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={fades ? "fade" : "none"}
      onRequestClose={onEscape}
    >
      {children}
    </Modal>
  );
}
