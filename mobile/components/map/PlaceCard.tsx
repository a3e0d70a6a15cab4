import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { spacing } from "@/constants/theme";

import { PlaceRow, THUMBNAIL_SIZE, type PlaceRowProps } from "./PlaceRow";

export function PlaceCard(props: PlaceRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PlaceRow {...props} />
    </Card>
  );
}

export function PlaceCardSkeleton(): ReactElement {
  return <RowSkeleton thumbnailSize={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.gap, paddingRight: spacing.xs },
});
