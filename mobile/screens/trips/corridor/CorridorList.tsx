import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlaceCardSkeleton } from "@/components/map/PlaceCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { OfflineState } from "@/components/ui/QueryStates";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { useRouteCorridor } from "@/hooks/useRouteCorridor";
import type { CorridorPlace } from "@/lib/places/routeCorridor";
import type { Trip } from "@/lib/trips/trip";

import { CorridorRow } from "./CorridorRow";

const VIEWABILITY = { itemVisiblePercentThreshold: 60 };

interface CorridorListProps {
  ref: Ref<FlashListRef<CorridorPlace>>;
  trip: Trip;
  corridor: ReturnType<typeof useRouteCorridor>;
  empty: ReactElement;
  onAdd: (item: CorridorPlace) => void;
  onFirstVisibleChange: (item: CorridorPlace | undefined) => void;
}

export function CorridorList({
  ref,
  trip,
  corridor,
  empty,
  onAdd,
  onFirstVisibleChange,
}: CorridorListProps): ReactElement {
  const { t } = useTranslation(["trips", "common", "errors"]);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + spacing.gutter;
  const { items, isLoading, isIncomplete, retry } = corridor;

  const retryAction = isOnline ? { label: t("common:actions.retry"), onPress: retry } : undefined;

  function renderEmptyState(): ReactElement | null {
    if (isLoading) return null;
    if (!isIncomplete) return empty;
    if (!isOnline) return <OfflineState />;
    return (
      <EmptyState
        icon="warning-outline"
        title={t("common:states.error.title")}
        message={t("errors:unknown")}
        action={retryAction}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {!trip.route && <Notice message={t("corridor.straightLine")} />}
      {isIncomplete && items.length > 0 && (
        <Notice
          tone="warning"
          icon={isOnline ? "warning-outline" : "cloud-offline-outline"}
          message={t(isOnline ? "corridor.failed" : "corridor.incomplete")}
          action={retryAction}
        />
      )}
      {items.length > 0 && (
        <Text aria-live="polite" variant="label" color="textSecondary">
          {t("corridor.count", { count: items.length })}
        </Text>
      )}
    </View>
  );

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <CorridorRow
            item={item}
            isStop={trip.stops.some(({ refId }) => refId === item.place.id)}
            onAdd={onAdd}
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        onFirstVisibleChange(viewableItems.at(0)?.item)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={isLoading ? <PlaceCardSkeleton /> : null}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  cell: { paddingBottom: spacing.gap },
  header: { gap: spacing.gap, paddingVertical: spacing.gap },
});
