import { useWindowDimensions } from "react-native";

import { MAX_BAR_FONT_SCALE } from "@/constants/theme";

/** Returns whether the system's text size is too large for content in columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
