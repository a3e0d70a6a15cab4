import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const MATERIAL_PREFIX = "mci:";
/** An icon up to this size is part of a line of text, and grows with it. */
const MAX_INLINE_SIZE = 16;
const MAX_INLINE_SCALE = 1.5;

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name prefixed with `mci:`. */
export type IconName = IoniconName | `${typeof MATERIAL_PREFIX}${MaterialName}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text next to the icon carries the label. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  const props = {
    size,
    color: colors[color],
    "aria-hidden": true,
    allowFontScaling: size <= MAX_INLINE_SIZE,
    maxFontSizeMultiplier: MAX_INLINE_SCALE,
  };
  return name.startsWith(MATERIAL_PREFIX) ? (
    <MaterialCommunityIcons name={name.slice(MATERIAL_PREFIX.length) as MaterialName} {...props} />
  ) : (
    <Ionicons name={name as IoniconName} {...props} />
  );
}
