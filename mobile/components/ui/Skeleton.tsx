import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
}

/** One block of a loading placeholder, by default a line of text. */
export function Skeleton({
  width = "100%",
  aspectRatio,
  height = aspectRatio ? undefined : 14,
  radius = radii.tag,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, aspectRatio, borderRadius: radius, backgroundColor: colors.border }}
    />
  );
}
