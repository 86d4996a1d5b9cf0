// In a browser the library's root is a plain view, and importing it would put all its gestures in the first download.
export { View as GestureRoot } from "react-native";
