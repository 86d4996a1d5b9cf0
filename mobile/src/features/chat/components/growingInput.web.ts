import type { TextInputProps, TextStyle } from "react-native";

/** In a browser the input grows with its text, Enter sends, and Shift+Enter makes a new line. */
export function growingInput(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: { fieldSizing: "content" } as TextStyle,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== "Enter" || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
