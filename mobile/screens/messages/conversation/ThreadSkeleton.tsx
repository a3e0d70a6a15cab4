import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DetailBody } from "@/components/ui/DetailScrollView";
import { Skeleton } from "@/components/ui/Skeleton";

import { BUBBLE_RADIUS } from "./MessageBubble";

const BUBBLE_WIDTHS = ["55%", "70%", "40%", "60%"] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <DetailBody>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.own}>
          <Skeleton width={width} height={48} radius={BUBBLE_RADIUS} />
        </View>
      ))}
    </DetailBody>
  );
}

const styles = StyleSheet.create({ own: { alignItems: "flex-end" } });
