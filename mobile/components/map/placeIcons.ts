import type { IconName } from "@/components/ui/Icon";
import type { Amenity, PlaceType } from "@/lib/places/types";

export const placeTypeIcons: Record<PlaceType, IconName> = {
  park: "mci:parking",
  sleep: "moon",
  explore: "mci:pine-tree",
};

export const amenityIcons: Record<Amenity, IconName> = {
  water: "mci:water",
  dump_station: "mci:pipe-valve",
  electricity: "mci:power-plug",
  toilets: "mci:human-male-female",
  shower: "mci:shower-head",
  wifi: "mci:wifi",
  dogs: "mci:paw",
};
