import { View } from "react-native";

import type { AreaRoutes } from "@/navigation/types";

export type BuildsParams = {
  BuildDetail: { id: string };
  BuildEditor: { id?: string } | undefined;
};

export const BuildsTab = View;

export const buildsRoutes: AreaRoutes = {};
