import type { AreaRoutes } from "@/navigation/types";

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsRoutes: AreaRoutes = {};
