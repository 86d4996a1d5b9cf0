import type { ReactElement } from "react";

/** A phone pulls to refresh. */
export const RefreshButton: (props: { disabled: boolean; onPress: () => void }) => ReactElement | null = () => null;
