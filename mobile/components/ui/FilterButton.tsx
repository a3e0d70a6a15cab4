import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { radii, sizes } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { IconButton } from "./IconButton";

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
  isInSearchField?: boolean;
}

export function FilterButton({
  activeCount,
  onPress,
  isInSearchField = false,
}: FilterButtonProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <IconButton
      icon="options-outline"
      label={activeCount > 0 ? t("filters.active", { count: activeCount }) : t("filters.title")}
      badgeCount={activeCount}
      onPress={onPress}
      style={!isInSearchField && styles.button}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
}));
