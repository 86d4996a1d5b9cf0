import { palette } from "@/constants/tokens";

// `Page` draws the header, so that it is the same on every platform.
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: palette.page } } as const;
