import type { Schemas } from "@/lib/api/types";
import type { AreaRoutes } from "@/navigation/types";

import { ActionLogScreen } from "./ActionLogScreen";
import { ActionReasonScreen } from "./ActionReasonScreen";
import { ModerationScreen } from "./ModerationScreen";
import { ReportScreen } from "./ReportScreen";
import { SubmissionsScreen } from "./SubmissionsScreen";

export type ModerationParams = {
  Moderation: undefined;
  ModerationLog: undefined;
  ModerationReason: Pick<
    Schemas["ModerationActionInput"],
    "targetType" | "targetId" | "reportId"
  > & {
    action: "reject" | "hide" | "suspend";
    title: string;
  };
  Report: Pick<Schemas["ReportInput"], "targetType" | "targetId" | "conversationId">;
  Submissions: undefined;
};

export const moderationRoutes: AreaRoutes<keyof ModerationParams> = {
  Moderation: { component: ModerationScreen },
  ModerationLog: { component: ActionLogScreen },
  ModerationReason: { component: ActionReasonScreen, options: { animation: "slide_from_bottom" } },
  Report: { component: ReportScreen, options: { animation: "slide_from_bottom" } },
  Submissions: { component: SubmissionsScreen },
};
