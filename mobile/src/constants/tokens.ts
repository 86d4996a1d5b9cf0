import type { TextStyle } from "react-native";

export const palette = {
  page: "#FFFFFF",
  border: "#E5E7EB",
  quiet: "#F3F4F6",
  text: "#111827",
  muted: "#6B7280",
  onQuiet: "#4B5563",
  primary: "#2563EB",
  tint: "#DBEAFE",
  onTint: "#1D4ED8",
  onDark: "#FFFFFF",
  danger: "#DC2626",
  success: "#15803D",
  scrim: "rgba(17, 24, 39, 0.5)",
} as const;

export type Tone = keyof typeof palette;

export const space = { hair: 2, tight: 4, small: 8, gap: 10, card: 12, page: 16, section: 24 } as const;
export const radius = { control: 8, card: 10, bubble: 12, round: 999 } as const;
export const size = {
  touch: 44,
  control: 48,
  header: 56,
  chip: 36,
  icon: 22,
  smallIcon: 16,
  column: 520,
  matchPortrait: 116,
  thumbnail: 84,
  pick: { width: 248, minHeight: 214 },
} as const;
export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const typeScale = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  meta: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

/** How far the system's text size may enlarge a header or a toggle, whose line has no room to wrap. */
export const tightTextScale = 1.4;

export const outline = { borderWidth: 1, borderColor: palette.border } as const;

/** The gradient of an event with no picture, by category. */
export const artwork = {
  concert: ["#1E3A8A", "#7C3AED"],
  nightlife: ["#111827", "#C026D3"],
  festival: ["#BE123C", "#F97316"],
  comedy: ["#B45309", "#F59E0B"],
  arts: ["#9D174D", "#F472B6"],
  film: ["#1F2937", "#64748B"],
  sports: ["#075985", "#0EA5E9"],
  food: ["#065F46", "#10B981"],
  community: ["#115E59", "#06B6D4"],
  other: ["#3730A3", "#818CF8"],
} as const;

/** A second tap this soon, and within this many points of the first, is a slip of the thumb. */
export const doubleTap = { ms: 300, reach: 22 } as const;
