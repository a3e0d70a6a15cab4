import { View } from "react-native";

import type { AreaRoutes } from "@/navigation/types";

export type PlacesParams = {
  PlaceDetail: { id: string };
  PlaceEditor: { id?: string } | undefined;
  Favourites: undefined;
  OfflineRegions: undefined;
};

export const MapTab = View;

export const placesRoutes: AreaRoutes = {};
