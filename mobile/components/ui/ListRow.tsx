import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron; `null` removes it. It lies outside the row's target, so it can be a button. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Makes the row one of several options, with a checkmark in place of the chevron if true. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isSelected,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  const hasChevron =
    onPress && trailing === undefined && isSelected === undefined && !isDestructive;
  return (
    <View style={styles.row}>
      <Container
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        style={[styles.row, styles.content]}
      >
        {leading}
        {icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "accent"} />}
        <View style={styles.texts}>
          <Text
            variant={subtitle ? "bodyStrong" : "body"}
            color={isDestructive ? "danger" : "text"}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {isSelected && <Icon name="checkmark" color="accent" />}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Container>
      {trailing ? <View>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  content: { flex: 1, minHeight: sizes.control, paddingVertical: 10 },
  texts: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
});
