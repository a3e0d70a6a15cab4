import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DetailBody } from "@/components/ui/DetailScrollView";
import { Skeleton } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/theme";

import { AVATAR_SIZE } from "./ProfileSummary";

export function ProfileSkeleton(): ReactElement {
  return (
    <DetailBody>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />
        <Skeleton width={160} height={26} />
        <Skeleton width={220} height={18} />
      </View>
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={50} radius={radii.button} />
      <Skeleton height={220} radius={radii.card} />
    </DetailBody>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: "center", gap: spacing.gap } });
