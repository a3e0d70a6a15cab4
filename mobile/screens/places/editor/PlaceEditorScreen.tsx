import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EditorLoader } from "@/components/forms/EditorLoader";
import type { ScreenProps } from "@/navigation/types";

import { usePlaceQuery } from "../usePlace";
import { PlaceForm } from "./PlaceForm";

export function PlaceEditorScreen({ route }: ScreenProps<"PlaceEditor">): ReactElement {
  const { id, mapCenter } = route.params ?? {};
  return id ? <ExistingPlaceEditor id={id} /> : <PlaceForm mapCenter={mapCenter} />;
}

function ExistingPlaceEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("places");
  const query = usePlaceQuery(id);
  return (
    <EditorLoader title={t("editor.editTitle")} query={query}>
      {(place) => <PlaceForm place={place} />}
    </EditorLoader>
  );
}
