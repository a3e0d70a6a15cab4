import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LocationSearch } from "@/components/map/LocationSearch";
import { PositionPicker } from "@/components/map/PositionPicker";
import { Sheet } from "@/components/ui/Sheet";
import type { Schemas } from "@/lib/api/types";
import type { Position } from "@/lib/geo/position";
import type { Stop } from "@/lib/trips/trip";

import { StopSuggestions } from "./StopSuggestions";

const REF_TYPES: Record<Schemas["LocationKind"], Stop["refType"]> = {
  place: "place",
  event: "event",
  town: "address",
  address: "address",
  coordinates: "pin",
};

interface StopPickerProps {
  title: string;
  /** Ranks nearer results first, and is where the map opens. */
  near: Position | undefined;
  onPick: (stop: Stop) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

/** A sheet that picks a stop by search, from the favourites or events, or on a map. */
export function StopPicker({ title, near, onPick, onClose }: StopPickerProps): ReactElement {
  const { t } = useTranslation("trips");
  const [isMapOpen, setIsMapOpen] = useState(false);

  function pickStop(stop: Stop): void {
    onPick(stop);
    onClose();
  }

  function pickLocation(location: Schemas["Location"]): void {
    pickStop({ ...location, refType: REF_TYPES[location.kind] });
  }

  if (isMapOpen)
    return <PositionPicker isOpen initialPosition={near} onPick={pickLocation} onClose={onClose} />;
  return (
    <Sheet isOpen isFullHeight isScrollable={false} title={title} onClose={onClose}>
      <LocationSearch
        autoFocus
        near={near}
        placeholder={t("picker.placeholder")}
        idleContent={
          <StopSuggestions near={near} onPick={pickStop} onOpenMap={() => setIsMapOpen(true)} />
        }
        onSelect={pickLocation}
      />
    </Sheet>
  );
}
