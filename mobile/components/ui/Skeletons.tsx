import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { aspectRatios, radii, spacing } from "@/constants/theme";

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

interface RowSkeletonProps {
  thumbnailSize?: number;
  /** For a row that starts with an avatar. */
  isRound?: boolean;
}

export function RowSkeleton({
  thumbnailSize = 48,
  isRound = false,
}: RowSkeletonProps): ReactElement {
  return (
    <Card style={styles.row}>
      <Skeleton
        width={thumbnailSize}
        height={thumbnailSize}
        radius={isRound ? radii.round : radii.card}
      />
      <LinesSkeleton />
    </Card>
  );
}

export function AvatarRowSkeleton(): ReactElement {
  return <RowSkeleton isRound thumbnailSize={40} />;
}

/** `mapHeight` replaces the gallery with a map. */
export function DetailSkeleton({ mapHeight }: { mapHeight?: number }): ReactElement {
  return (
    <View>
      <Skeleton
        height={mapHeight}
        aspectRatio={mapHeight ? undefined : aspectRatios.gallery}
        radius={0}
      />
      <DetailBody>
        <Skeleton width="80%" height={26} />
        <Skeleton width="45%" />
        <Skeleton height={96} radius={radii.card} />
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
