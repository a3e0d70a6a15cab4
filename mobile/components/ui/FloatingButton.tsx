import type { ReactElement } from "react";

import { floatingShadow, radii, sizes, spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { createThemedStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

interface FloatingButtonProps extends Action {
  icon: IconName;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.gutter;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={30} color="onFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
    ...floatingShadow,
  },
}));
