import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { createThemedStyles } from "@/hooks/useTheme";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import type { Action } from "./types";

/** In a lower window, the icon would push the action out of view. */
const MIN_HEIGHT_FOR_ICON = 660;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const hasIcon = !useIsLargeText() && height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.container}>
      {hasIcon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} color="accent" />
        </View>
      )}
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.section,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { maxWidth: 320, textAlign: "center" },
  action: { minWidth: 160, marginTop: spacing.gap },
}));
