import type { ListingKind } from "@/lib/market/kinds";
import type { AreaRoutes } from "@/navigation/types";

import { ListingDetailScreen } from "./detail/ListingDetailScreen";
import { ListingEditorScreen } from "./editor/ListingEditorScreen";

export type MarketParams = {
  ListingDetail: { id: string };
  /** `kind` presets a new listing. */
  ListingEditor: { id?: string; kind?: ListingKind } | undefined;
};

export const marketRoutes: AreaRoutes<keyof MarketParams> = {
  ListingDetail: { component: ListingDetailScreen, path: "listings/:id" },
  ListingEditor: { component: ListingEditorScreen, options: { animation: "slide_from_bottom" } },
};
