import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { spacing } from "@/constants/theme";

import { PlaceRow, type PlaceRowProps } from "./PlaceRow";

export function PlaceCard(props: PlaceRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PlaceRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.gap, paddingRight: spacing.xs },
});
