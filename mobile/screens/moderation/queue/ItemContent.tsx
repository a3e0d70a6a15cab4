import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { StatusTag } from "@/components/ui/StatusTag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useOpenTarget } from "@/hooks/useOpenTarget";
import type { Schemas } from "@/lib/api/types";
import { formatPosition } from "@/lib/geo/position";

import { targetIcons } from "../targetIcons";
import { PhotoStrip } from "./PhotoStrip";

const EXCERPT_LINE_COUNT = 8;

export function ItemContent({ item }: { item: Schemas["ModerationItem"] }): ReactElement {
  const { t } = useTranslation(["moderation", "places"]);
  const { formatRelativeTime, formatDateRange, formatCountry } = useFormat();
  const openTarget = useOpenTarget();
  const { event, place } = item;
  const comparedKeys = item.reports.map(({ photoMatch }) => photoMatch?.photoKey);
  const photoKeys = item.photoKeys.filter((key) => !comparedKeys.includes(key));

  return (
    <>
      <View style={styles.heading}>
        <ListRow
          leading={<IconTile icon={targetIcons[item.targetType]} />}
          title={item.title}
          subtitle={`${t(`targets.${item.targetType}`)} · ${formatRelativeTime(item.queuedAt)}`}
          onPress={() => openTarget(item)}
        />
      </View>
      {item.isHidden && <StatusTag status="hidden" />}
      {photoKeys.length > 0 && <PhotoStrip photoKeys={photoKeys} />}
      {event && (
        <Text variant="labelStrong" color="accent">
          {`${formatDateRange(event.startDate, event.endDate)} · ${event.venue}, ${formatCountry(event.country)}`}
        </Text>
      )}
      {place && (
        <Text variant="labelStrong" color="accent">
          {`${t(`places:types.${place.type}`)} · ${formatPosition(place)}`}
        </Text>
      )}
      {item.body !== "" && (
        // An answer or a review has no screen of its own, so the card shows all of it.
        <Text variant="label" numberOfLines={item.parentId ? undefined : EXCERPT_LINE_COUNT}>
          {item.body}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: -spacing.sm } });
