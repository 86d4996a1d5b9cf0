import { doubleTap } from "@/constants/tokens";
import type * as Phone from "./doubleTap";

/** Covers the spot for a moment. That also keeps the second click from selecting text or closing a sheet as it opens. */
export const acceptTap: typeof Phone.acceptTap = (event) => {
  const { clientX, clientY, detail: clicks } = event?.nativeEvent as unknown as MouseEvent;
  if (!clicks) return true;
  const { ms, reach } = doubleTap;
  const cover = document.createElement("div");
  Object.assign(cover.style, {
    position: "fixed",
    left: `${clientX - reach}px`,
    top: `${clientY - reach}px`,
    padding: `${reach}px`,
    borderRadius: "50%",
    zIndex: "10000",
    cursor: "pointer",
  });
  cover.addEventListener("mousedown", (press) => press.preventDefault());
  document.body.append(cover);
  setTimeout(() => cover.remove(), ms);
  return true;
};
