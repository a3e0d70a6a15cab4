import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import type { TabParams } from "./types";

const ICON_SIZE = 24;
const RING_SIZE = 56;
/** The inset of iOS has free space above the home indicator; Android's has none. */
const INSET_OVERLAP = Platform.OS === "android" ? 0 : spacing.sm;

const TAB_ICONS = {
  Builds: "hammer",
  Events: "calendar",
  Map: "map",
  Market: "pricetags",
  Profile: "person",
} as const satisfies Record<keyof TabParams, string>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    // Lists listen for this event to scroll to their top.
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParams}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation("navigation");
  const styles = useStyles();
  const hasRing = name === "Map";
  const color = isSelected ? "accent" : "textSecondary";
  const ringIconColor = isSelected ? "onFill" : "text";

  return (
    <Touchable
      accessibilityRole="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={hasRing && [styles.ring, isSelected && styles.selectedRing]}>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={ICON_SIZE}
          color={hasRing ? ringIconColor : color}
        />
      </View>
      <Text
        variant={isSelected ? "metadataStrong" : "metadata"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
    paddingBottom: spacing.xs,
  },
  // The ring rises above the bar, so that it does not cross its label.
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginTop: -spacing.gutter,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2.5,
    borderRadius: radii.round,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  selectedRing: { backgroundColor: colors.accentFill },
}));
