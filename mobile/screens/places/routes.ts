import type { Position } from "@/lib/geo/position";
import type { AreaRoutes } from "@/navigation/types";

import { PlaceDetailScreen } from "./detail/PlaceDetailScreen";
import { PlaceEditorScreen } from "./editor/PlaceEditorScreen";
import { FavouritesScreen } from "./FavouritesScreen";
import { OfflineRegionsScreen } from "./OfflineRegionsScreen";
import { PlaceReviewsScreen } from "./reviews/PlaceReviewsScreen";
import { ReviewEditorScreen } from "./reviews/ReviewEditorScreen";

export type PlacesParams = {
  /** `position` finds the place in an offline region when the map has not loaded it. */
  PlaceDetail: { id: string; position?: Position };
  /** `mapCenter` is where the position picker opens for a new place. */
  PlaceEditor: { id?: string; mapCenter?: Position } | undefined;
  PlaceReviews: { placeId: string };
  ReviewEditor: { placeId: string };
  Favourites: undefined;
  OfflineRegions: undefined;
};

export const placesRoutes: AreaRoutes<keyof PlacesParams> = {
  PlaceDetail: { component: PlaceDetailScreen, path: "places/:id" },
  PlaceEditor: { component: PlaceEditorScreen, options: { animation: "slide_from_bottom" } },
  PlaceReviews: { component: PlaceReviewsScreen },
  ReviewEditor: { component: ReviewEditorScreen, options: { animation: "slide_from_bottom" } },
  Favourites: { component: FavouritesScreen },
  OfflineRegions: { component: OfflineRegionsScreen, path: "offline-maps" },
};
