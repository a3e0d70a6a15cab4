import type { AreaRoutes } from "@/navigation/types";

import { AnswerEditorScreen } from "./AnswerEditorScreen";
import { BuildDetailScreen } from "./BuildDetailScreen";
import { BuildEditorScreen } from "./BuildEditorScreen";

export type BuildsParams = {
  BuildDetail: { id: string };
  BuildEditor: { id?: string } | undefined;
  AnswerEditor: { postId: string; id: string };
};

export const buildsRoutes: AreaRoutes<keyof BuildsParams> = {
  BuildDetail: { component: BuildDetailScreen, path: "builds/:id" },
  BuildEditor: { component: BuildEditorScreen, options: { animation: "slide_from_bottom" } },
  AnswerEditor: { component: AnswerEditorScreen, options: { animation: "slide_from_bottom" } },
};
