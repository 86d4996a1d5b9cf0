import { useIsFocused } from "@react-navigation/native";
import { Activity } from "react";
import type * as Phone from "./WhileFocused";

/** In a browser a covered screen's rows measure zero, and a list left running would mount them all to fill its window. */
export const WhileFocused: typeof Phone.WhileFocused = ({ children }) => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
);
