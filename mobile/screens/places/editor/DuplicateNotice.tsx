import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { usePlaceCells } from "@/hooks/usePlaceCells";
import { getBoundsAround } from "@/lib/geo/bounds";
import { getCellRange, listCells } from "@/lib/geo/grid";
import type { Position } from "@/lib/geo/position";
import { findNearestPlaces } from "@/lib/places/nearby";

const DUPLICATE_RADIUS_M = 100;

/** Warns about an existing place at the chosen position. `placeId` is the place being edited. */
export function DuplicateNotice({
  position,
  placeId,
}: {
  position: Position;
  placeId: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation("places");
  const navigation = useNavigation();
  const { loadedCells } = usePlaceCells(
    listCells(getCellRange(getBoundsAround(position, DUPLICATE_RADIUS_M))),
  );
  const neighbours = findNearestPlaces(loadedCells, {
    origin: position,
    radiusM: DUPLICATE_RADIUS_M,
    limit: 2,
  });
  const duplicate = neighbours.find(({ place }) => place.id !== placeId);
  if (!duplicate) return null;

  const { id, name } = duplicate.place;
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      title={t("editor.duplicateTitle")}
      message={t("editor.duplicateMessage", { name, metres: Math.round(duplicate.distanceM) })}
      action={{
        label: t("editor.viewDuplicate"),
        onPress: () => navigation.dispatch(StackActions.push("PlaceDetail", { id })),
      }}
    />
  );
}
