import type { AreaRoutes } from "@/navigation/types";

export type ModerationParams = {
  Moderation: undefined;
};

export const moderationRoutes: AreaRoutes = {};
