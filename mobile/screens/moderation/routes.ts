import type { Schemas } from "@/lib/api/types";
import type { AreaRoutes } from "@/navigation/types";

export type ModerationParams = {
  Moderation: undefined;
  Report: Pick<Schemas["ReportInput"], "targetType" | "targetId" | "conversationId">;
};

export const moderationRoutes: AreaRoutes = {};
