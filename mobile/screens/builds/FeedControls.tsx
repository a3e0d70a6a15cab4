import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/constants/theme";
import { useActionSheet } from "@/hooks/useOverlays";
import type { BuildQuery } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";

const DEFAULT_SORT = "newest";
const SORTS: Schemas["BuildSort"][] = [DEFAULT_SORT, "most_answered"];

interface FeedControlsProps {
  filters: BuildQuery;
  onChange: (changes: BuildQuery) => void;
}

export function FeedControls({ filters, onChange }: FeedControlsProps): ReactElement {
  const { t } = useTranslation("builds");
  const showActionSheet = useActionSheet();
  const currentSort = filters.sort ?? DEFAULT_SORT;

  function chooseSort(): void {
    showActionSheet({
      title: t("feed.sortTitle"),
      actions: SORTS.map((sort) => ({
        label: t(`feed.sorts.${sort}`),
        isSelected: sort === currentSort,
        onPress: () => onChange({ sort: sort === DEFAULT_SORT ? undefined : sort }),
      })),
    });
  }

  return (
    <View style={styles.row}>
      <Button
        label={t(`feed.sorts.${currentSort}`)}
        icon="swap-vertical"
        variant="ghost"
        size="small"
        onPress={chooseSort}
        style={styles.sortButton}
      />
      <Chip
        label={t("feed.unanswered")}
        icon="help-circle-outline"
        isSelected={filters.unanswered}
        onPress={() => onChange({ unanswered: filters.unanswered ? undefined : true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  sortButton: { marginLeft: -spacing.sm },
});
