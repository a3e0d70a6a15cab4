import { buildsRoutes } from "@/screens/builds/routes";
import { eventsRoutes } from "@/screens/events/routes";
import { marketRoutes } from "@/screens/market/routes";
import { messagesRoutes } from "@/screens/messages/routes";
import { moderationRoutes } from "@/screens/moderation/routes";
import { notificationsRoutes } from "@/screens/notifications/routes";
import { placesRoutes } from "@/screens/places/routes";
import { profileRoutes } from "@/screens/profile/routes";
import { tripsRoutes } from "@/screens/trips/routes";

import type { AreaParams, AreaRoutes } from "./types";

export const areaRoutes: AreaRoutes<keyof AreaParams> = {
  ...buildsRoutes,
  ...eventsRoutes,
  ...marketRoutes,
  ...messagesRoutes,
  ...moderationRoutes,
  ...notificationsRoutes,
  ...placesRoutes,
  ...profileRoutes,
  ...tripsRoutes,
};
