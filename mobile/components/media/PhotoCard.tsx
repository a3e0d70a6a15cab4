import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { aspectRatios, MAX_BAR_FONT_SCALE, overlayColors, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { RemoteImage } from "./RemoteImage";

const TAG_INSET = 10;
const FADE_COLORS = [
  overlayColors.transparent,
  overlayColors.gradientStart,
  overlayColors.backdrop,
] as const;
const TEXT_BACKGROUND_COLORS = [overlayColors.backdrop, overlayColors.gradientEnd] as const;

interface PhotoCardProps {
  mediaKey: string;
  blurhash?: string;
  title: string;
  tags?: ReactNode;
  aspectRatio?: number;
  photoSize?: "card" | "thumbnail";
  onPress: () => void;
  /** The caption below the photo. */
  children?: ReactNode;
}

export function PhotoCard({
  mediaKey,
  blurhash,
  title,
  tags,
  aspectRatio = aspectRatios.photoCard,
  photoSize = "card",
  onPress,
  children,
}: PhotoCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.photo, { aspectRatio }]}>
        <RemoteImage
          mediaKey={mediaKey}
          size={photoSize}
          blurhash={blurhash}
          style={StyleSheet.absoluteFill}
        />
        {/* The second gradient has the height of the text, which keeps it readable on a white photo. */}
        <LinearGradient colors={FADE_COLORS} style={styles.fade} />
        <LinearGradient colors={TEXT_BACKGROUND_COLORS} style={styles.texts}>
          <Text
            variant="section"
            color="onFill"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        </LinearGradient>
        <View style={styles.tags}>{tags}</View>
      </View>
      {children ? <View style={styles.caption}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  photo: { width: "100%", justifyContent: "flex-end", backgroundColor: colors.border },
  fade: { height: 56 },
  texts: { paddingHorizontal: spacing.gap, paddingBottom: spacing.gap },
  tags: {
    position: "absolute",
    top: TAG_INSET,
    left: TAG_INSET,
    right: TAG_INSET,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
  },
  caption: { gap: spacing.xs, padding: spacing.gap },
}));
