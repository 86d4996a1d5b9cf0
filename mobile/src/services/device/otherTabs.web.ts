import type * as Phone from "./otherTabs";

export const onStoredByOtherTab: typeof Phone.onStoredByOtherTab = (listener) => {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
};
