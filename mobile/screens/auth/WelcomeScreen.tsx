import { useIsFocused } from "@react-navigation/native";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import markImage from "@/assets/images/mark.png";
import welcomeImage from "@/assets/images/welcome.jpg";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { darkTheme, MAX_BAR_FONT_SCALE, sizes, spacing } from "@/constants/theme";
import { useAppStores } from "@/contexts/AppStoresContext";

import { SignInChoices } from "./SignInChoices";

// The illustration fades to the dark background, so this screen is dark in both themes.
const { colors } = darkTheme;
const FADE_COLORS = [`${colors.background}00`, colors.background] as const;
/** A short screen crops some sky, so that the van stays in view. */
const SCENE_POSITION = { top: "22%", left: "50%" };

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { session } = useAppStores();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.illustration}>
        <Image
          source={welcomeImage}
          accessibilityLabel=""
          contentPosition={SCENE_POSITION}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      </View>
      <View style={[styles.body, { paddingBottom: bottom + spacing.sm }]}>
        <View style={styles.brand}>
          <Image source={markImage} accessibilityLabel="" style={styles.mark} />
          <Text
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.name}
          >
            Vanfolk
          </Text>
        </View>
        <Text style={styles.tagline}>{t("welcome.tagline")}</Text>
        <SignInChoices>
          <Touchable onPress={session.continueAsGuest} style={styles.guestButton}>
            <Text variant="bodyStrong" style={styles.guestLabel}>
              {t("welcome.continueAsGuest")}
            </Text>
          </Touchable>
        </SignInChoices>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  illustration: { flex: 1, minHeight: 240, justifyContent: "flex-end" },
  fade: { height: 48 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  brand: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.gap },
  mark: { width: 48, height: 48 },
  name: { fontSize: 36, lineHeight: 44, color: colors.text },
  tagline: { marginBottom: spacing.gap, textAlign: "center", color: colors.chipText },
  guestButton: { minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  guestLabel: { color: colors.accent },
});
