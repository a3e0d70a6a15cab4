import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ClampedText } from "@/components/ui/ClampedText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { floatingShadow, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { useNavigateTo } from "@/hooks/useNavigateTo";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";
import type { Stop } from "@/lib/trips/trip";

import { useRouteText } from "../useRouteText";
import type { StopActions } from "./useStopActions";

const BADGE_SIZE = 28;
const CONNECTOR_WIDTH = 2;

interface StopRowProps {
  stop: Stop;
  index: number;
  isLast: boolean;
  nextLeg: Schemas["RouteLeg"] | undefined;
  isDragged: boolean;
  actions: StopActions;
  onDragStart: () => void;
}

/** One stop of the timeline, with the leg that leaves it. */
export function StopRow({
  stop,
  index,
  isLast,
  nextLeg,
  isDragged,
  actions,
  onDragStart,
}: StopRowProps): ReactElement {
  const { t } = useTranslation("trips");
  const styles = useStyles();
  const navigateTo = useNavigateTo();
  const getRouteText = useRouteText();
  const moveActions = actions.listMoveActions(index);

  return (
    <View style={[styles.container, isDragged && styles.dragged]}>
      <View style={styles.row}>
        {!isDragged && (
          <View
            style={[
              styles.connector,
              index === 0 && styles.firstConnector,
              isLast && styles.lastConnector,
            ]}
          />
        )}
        <Touchable
          aria-label={t("stop.label", { number: index + 1, label: stop.label })}
          accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => actions.showOptions(index)}
          onLongPress={onDragStart}
          style={[styles.row, styles.target]}
        >
          <View style={styles.badge}>
            <Text variant="labelStrong" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {index + 1}
            </Text>
          </View>
          <ClampedText variant="bodyStrong" numberOfLines={2} style={styles.label}>
            {stop.label}
          </ClampedText>
        </Touchable>
        <IconButton
          icon="navigate-outline"
          color="accent"
          label={t("stop.navigate", { label: stop.label })}
          onPress={() => navigateTo(stop)}
        />
        {/* Screen readers reorder with Move up and Move down instead. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon name="reorder-two" size={24} color="textSecondary" />
        </Pressable>
      </View>
      {!isLast && (
        <View style={styles.leg}>
          {!isDragged && <View style={styles.connector} />}
          {nextLeg && (
            <Text variant="label" color="textSecondary" style={styles.legText}>
              {getRouteText(nextLeg)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  dragged: { backgroundColor: colors.surface, ...floatingShadow },
  row: { flexDirection: "row", alignItems: "center" },
  target: { flex: 1, gap: spacing.gap, minHeight: sizes.touchTarget },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  connector: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: (BADGE_SIZE - CONNECTOR_WIDTH) / 2,
    width: CONNECTOR_WIDTH,
    backgroundColor: colors.accentFill,
    opacity: 0.45,
  },
  firstConnector: { top: "50%" },
  lastConnector: { bottom: "50%" },
  leg: { minHeight: spacing.gutter },
  legText: { marginLeft: BADGE_SIZE + spacing.gap },
}));
