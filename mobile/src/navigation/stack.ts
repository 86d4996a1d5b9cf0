import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { palette } from "@/constants/tokens";
import type { ScreenParams } from "./types";

export const Stack = createNativeStackNavigator<ScreenParams>();

// `Page` draws the header, so that it is the same on every platform.
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: palette.page } } as const;
