import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EditorLoader } from "@/components/forms/EditorLoader";
import type { ScreenProps } from "@/navigation/types";

import { useEvent } from "../useEvent";
import { EventForm } from "./EventForm";

export function EventEditorScreen({ route }: ScreenProps<"EventEditor">): ReactElement {
  const id = route.params?.id;
  return id ? <ExistingEventEditor id={id} /> : <EventForm />;
}

function ExistingEventEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("events");
  const query = useEvent(id);
  return (
    <EditorLoader title={t("editor.editTitle")} query={query}>
      {(event) => <EventForm event={event} />}
    </EditorLoader>
  );
}
