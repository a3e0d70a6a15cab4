import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EditorLoader } from "@/components/forms/EditorLoader";
import type { ScreenProps } from "@/navigation/types";

import { BuildForm } from "./BuildForm";
import { useBuildThread } from "./useBuildThread";

export function BuildEditorScreen({ route }: ScreenProps<"BuildEditor">): ReactElement {
  const id = route.params?.id;
  return id ? <ExistingBuildEditor id={id} /> : <BuildForm />;
}

function ExistingBuildEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("builds");
  const thread = useBuildThread(id);
  return (
    <EditorLoader title={t("editor.editTitle")} query={thread}>
      {(build) => <BuildForm build={build} />}
    </EditorLoader>
  );
}
