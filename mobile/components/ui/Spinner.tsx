import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function Spinner({ color = "accent" }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t("states.loading")} />;
}
