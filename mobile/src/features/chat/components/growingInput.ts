import type { TextInputProps } from "react-native";

/** A phone's multiline input grows by itself, and its return key makes a new line. */
export const growingInput: (send: () => void) => TextInputProps = () => ({});
