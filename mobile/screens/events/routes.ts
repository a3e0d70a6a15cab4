import { View } from "react-native";

import type { AreaRoutes } from "@/navigation/types";

export type EventsParams = {
  EventDetail: { id: string };
  EventEditor: { id?: string } | undefined;
};

export const EventsTab = View;

export const eventsRoutes: AreaRoutes = {};
