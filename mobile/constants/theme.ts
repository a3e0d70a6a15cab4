import type { TextStyle } from "react-native";

const darkColors = {
  background: "#14181F",
  surface: "#1C212B",
  border: "#313843",
  inputBorder: "#6B7688",
  text: "#F8F8F8",
  textSecondary: "#8A94A3",
  /** Secondary text on `border`, which is also the fill of an idle chip. */
  chipText: "#AEB8CA",
  accent: "#A370F7",
  success: "#7DDC96",
  warning: "#FFC107",
  danger: "#FF7D7D",
  /** For rating icons, not for text. */
  star: "#FFC107",
  // A tint is the background for text in the colour that it is named after.
  accentTint: "#281E46",
  successTint: "#1B3327",
  warningTint: "#372F17",
  dangerTint: "#3B2228",
  // A fill is the background for `onFill`.
  accentFill: "#8250DF",
  successFill: "#17702F",
  dangerFill: "#C22536",
  onFill: "#FFFFFF",
  // Text and icon colours, keyed by place type and by event kind.
  park: "#6CB2FF",
  sleep: "#B48CF9",
  explore: "#5FD39A",
  show: "#FFA657",
  meetup: "#4FD1C5",
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  background: "#F5F6F9",
  surface: "#FFFFFF",
  border: "#E3E6EC",
  inputBorder: "#808A9B",
  text: "#14181F",
  textSecondary: "#566072",
  chipText: "#566072",
  accent: "#6D3BD1",
  success: "#17702F",
  warning: "#855A00",
  danger: "#C22536",
  star: "#C77C00",
  accentTint: "#EEE8FC",
  successTint: "#E0F3E5",
  warningTint: "#FCF1D3",
  dangerTint: "#FDEAEC",
  accentFill: "#6D3BD1",
  successFill: "#17702F",
  dangerFill: "#C22536",
  onFill: "#FFFFFF",
  park: "#1A62C2",
  sleep: "#6D3BD1",
  explore: "#14753F",
  show: "#A84B00",
  meetup: "#0B7068",
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

/** Pin backgrounds for `onFill` icons, equal in both themes. */
export const placeTypeFills = { park: "#1F6FD6", sleep: "#8250DF", explore: "#17803D" } as const;

/** Colours drawn over photos or over a whole screen, equal in both themes. */
export const overlayColors = {
  transparent: "rgba(0, 0, 0, 0)",
  gradientStart: "rgba(0, 0, 0, 0.22)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  gradientEnd: "rgba(0, 0, 0, 0.85)",
  opaque: "#000000",
} as const;

export const typography = {
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  section: { fontSize: 20, lineHeight: 26, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  metadata: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  metadataStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, gap: 12, card: 16, gutter: 20, section: 28 } as const;

export const radii = {
  input: 8,
  tag: 8,
  card: 12,
  button: 12,
  chip: 20,
  sheet: 20,
  round: 999,
} as const;

export const sizes = { touchTarget: 44, control: 50, header: 56, floatingButton: 56 } as const;

export const aspectRatios = { photoCard: 3 / 2, gallery: 4 / 3 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** The ring separates a floating element from a dark map, where a shadow is invisible. */
export const floatingShadow = {
  boxShadow: "0 0 0 1px rgba(138, 148, 163, 0.22), 0 1px 4px rgba(0, 0, 0, 0.3)",
} as const;

export const ANIMATION_DURATION_MS = 200;

/** Caps the text scale where space is fixed: in bars and badges, and over photos and maps. */
export const MAX_BAR_FONT_SCALE = 1.3;
