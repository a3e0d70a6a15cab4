import type { AreaRoutes } from "@/navigation/types";

import { AnswerEditorScreen } from "./AnswerEditorScreen";
import { BuildDetailScreen } from "./BuildDetailScreen";
import { BuildEditorScreen } from "./BuildEditorScreen";
import { BuildsScreen } from "./BuildsScreen";

export type BuildsParams = {
  BuildDetail: { id: string };
  BuildEditor: { id?: string } | undefined;
  AnswerEditor: { postId: string; id: string };
};

export const BuildsTab = BuildsScreen;

export const buildsRoutes: AreaRoutes = {
  BuildDetail: { component: BuildDetailScreen, path: "builds/:id" },
  BuildEditor: { component: BuildEditorScreen, options: { animation: "slide_from_bottom" } },
  AnswerEditor: { component: AnswerEditorScreen, options: { animation: "slide_from_bottom" } },
};
