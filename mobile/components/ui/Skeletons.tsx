import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { aspectRatios, spacing } from "@/constants/theme";

import { Card } from "./Card";
import { DetailBody } from "./DetailScrollView";
import { Skeleton } from "./Skeleton";

export function LinesSkeleton(): ReactElement {
  return (
    <View style={styles.lines}>
      <Skeleton width="75%" />
      <Skeleton width="45%" height={12} />
    </View>
  );
}

export function PhotoCardSkeleton({
  aspectRatio = aspectRatios.photoCard,
}: {
  aspectRatio?: number;
}): ReactElement {
  return (
    <Card style={styles.photoCard}>
      <Skeleton aspectRatio={aspectRatio} radius={0} />
      <View style={[styles.row, styles.caption]}>
        <LinesSkeleton />
      </View>
    </Card>
  );
}

export function RowSkeleton(): ReactElement {
  return (
    <Card style={styles.row}>
      <Skeleton width={48} height={48} />
      <LinesSkeleton />
    </Card>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <View>
      <Skeleton aspectRatio={aspectRatios.gallery} radius={0} />
      <DetailBody>
        <Skeleton width="80%" height={26} />
        <RowSkeleton />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </DetailBody>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
  photoCard: { gap: 0, padding: 0, overflow: "hidden" },
  caption: { padding: spacing.gap },
  row: { flexDirection: "row", alignItems: "center" },
});
