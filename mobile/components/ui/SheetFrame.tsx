import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { ANIMATION_DURATION_MS, overlayColors, radii } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { createThemedStyles } from "@/hooks/useTheme";

const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);
const FADE_OUT = FadeOut.duration(ANIMATION_DURATION_MS);

// The library's own handle and background have untranslated accessibility labels.
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

interface SheetFrameProps {
  /** Called by a tap on the backdrop, a drag down and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function SheetFrame({ onClose, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const closeSheet = useLatestCallback(() => onClose());
  useAndroidBack(closeSheet);

  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={StyleSheet.absoluteFill}>
      <Pressable accessible={false} tabIndex={-1} onPress={closeSheet} style={styles.backdrop} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={closeSheet}
      >
        <BottomSheetView>{children}</BottomSheetView>
      </BottomSheet>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: overlayColors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
}));
