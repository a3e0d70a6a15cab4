import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { Text } from "./Text";
import type { Action } from "./types";

/** A detail screen's secondary actions, as one row of equal tiles or, with large text, as a list. */
export function ActionTiles({
  actions,
}: {
  actions: (Action & { icon: IconName })[];
}): ReactElement {
  if (useIsLargeText()) {
    return (
      <RowGroup>
        {actions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} trailing={null} {...action} />
        ))}
      </RowGroup>
    );
  }
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Card key={label} label={label} onPress={onPress} style={styles.tile}>
          <View style={styles.icon}>
            <Icon name={icon} size={22} color="accent" />
          </View>
          <Text variant="metadataStrong" style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
  },
  // The two icon fonts have different line heights.
  icon: { height: 24, justifyContent: "center" },
  label: { maxWidth: "100%", textAlign: "center" },
});
