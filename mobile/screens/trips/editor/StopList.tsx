import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { EmptyState } from "@/components/ui/EmptyState";
import { spacing } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { getStopKeys } from "@/lib/trips/stops";
import { MAX_STOP_COUNT, type Route, type Stop } from "@/lib/trips/trip";

import { StopRow } from "./StopRow";
import type { StopActions } from "./useStopActions";

// The list's pan gesture must yield to scrolling until a handle is held.
const IDLE_ACTIVATION_DISTANCE = 20;
const DRAG_ACTIVATION_DISTANCE = 1;

interface StopListProps {
  stops: Stop[];
  legs: Route["legs"] | undefined;
  actions: StopActions;
  header: ReactNode;
  footer: ReactNode;
}

export function StopList({ stops, legs, actions, header, footer }: StopListProps): ReactElement {
  const { t } = useTranslation("trips");
  const { playHaptic } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const rows = useMemo(
    () => getStopKeys(stops).map((key, index) => ({ key, index, stop: stops[index] })),
    [stops],
  );

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { stop, index }, drag, isActive }) => (
        <StopRow
          stop={stop}
          index={index}
          isLast={index === stops.length - 1}
          nextLeg={isDragging ? undefined : legs?.at(index)}
          isDragged={isActive}
          actions={actions}
          onDragStart={drag}
        />
      )}
      initialNumToRender={MAX_STOP_COUNT}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      onDragBegin={() => {
        setIsDragging(true);
        playHaptic("selection");
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        actions.reorderStop(from, to);
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={stops.length > 0 ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={
        <EmptyState
          icon="mci:map-marker-plus-outline"
          title={t("editor.empty.title")}
          message={t("editor.empty.message")}
        />
      }
      containerStyle={styles.container}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 3 },
  list: { height: "100%" },
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.gutter,
  },
});
