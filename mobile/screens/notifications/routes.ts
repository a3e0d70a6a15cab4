import type { AreaRoutes } from "@/navigation/types";

import { NotificationsScreen } from "./NotificationsScreen";

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes: AreaRoutes<keyof NotificationsParams> = {
  Notifications: { component: NotificationsScreen },
};
