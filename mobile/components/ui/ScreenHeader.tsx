import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, sizes, spacing } from "@/constants/theme";

import { HeaderSurface } from "./HeaderSurface";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  isModal = false,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        <IconButton
          icon={isModal ? "close" : "chevron-back"}
          label={isModal ? t("actions.close") : t("actions.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="metadata"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1, padding: spacing.xs },
});
