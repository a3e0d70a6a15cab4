import { View } from "react-native";

import type { AreaRoutes } from "@/navigation/types";

export type MarketParams = {
  ListingDetail: { id: string };
  ListingEditor: { id?: string } | undefined;
};

export const MarketTab = View;

export const marketRoutes: AreaRoutes = {};
