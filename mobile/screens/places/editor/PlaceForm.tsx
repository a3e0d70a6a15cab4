import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipsField } from "@/components/forms/ChipsField";
import { DraftNotice } from "@/components/forms/DraftNotice";
import { FieldGrid } from "@/components/forms/FieldGrid";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import { placeTypeIcons } from "@/components/map/placeIcons";
import { PositionField } from "@/components/map/PositionField";
import { PhotosField } from "@/components/media/PhotosField";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/useAccount";
import type { Position } from "@/lib/geo/position";
import { type Place, PLACE_TYPES } from "@/lib/places/types";
import { limits } from "@/lib/validation/limits.gen";

import { DuplicateNotice } from "./DuplicateNotice";
import { FactFields } from "./FactFields";
import { usePlaceForm } from "./usePlaceForm";

const LIMIT_FIELDS = [
  { name: "maxHeightM", labelKey: "facts.maxHeight", unit: "m" },
  { name: "maxWidthM", labelKey: "facts.maxWidth", unit: "m" },
  { name: "maxLengthM", labelKey: "facts.maxLength", unit: "m" },
  { name: "maxWeightT", labelKey: "facts.maxWeight", unit: "t" },
] as const;

/** Edits `place`, or submits a new one without it. */
export function PlaceForm({
  place,
  mapCenter,
}: {
  place?: Place;
  mapCenter?: Position;
}): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const { control, uploader, submission, session } = usePlaceForm(place);
  const isModeratorEdit = useAccount()?.role === "moderator" && place !== undefined;
  const position = useWatch({ control, name: "position" });
  return (
    <FormScreen
      title={t(place ? "editor.editTitle" : "editor.addTitle")}
      submitLabel={t(isModeratorEdit ? "common:actions.save" : "common:actions.sendForReview")}
      {...submission}
    >
      {session.isRestored && <DraftNotice onDiscard={session.discardDraft} />}
      <FormCard>
        <PositionField
          control={control}
          name="position"
          label={t("editor.position")}
          mapCenter={mapCenter}
        />
        {position && <DuplicateNotice position={position} placeId={place?.id} />}
      </FormCard>
      <FormCard>
        <TextField
          control={control}
          name="name"
          label={t("editor.name")}
          placeholder={t("editor.namePlaceholder")}
          maxLength={limits.PlaceInput.name.maxLength}
        />
        <ChipsField
          control={control}
          name="type"
          label={t("editor.type")}
          options={PLACE_TYPES.map((value) => ({
            value,
            label: t(`types.${value}`),
            icon: placeTypeIcons[value],
          }))}
        />
        <TextField
          control={control}
          name="description"
          label={t("editor.description")}
          placeholder={t("editor.descriptionPlaceholder")}
          maxLength={limits.PlaceInput.description.maxLength}
          multiline
        />
        <PhotosField
          control={control}
          name="photos"
          label={t("common:photos.title")}
          uploader={uploader}
          maxCount={limits.PlaceInput.photoKeys.maxItems}
        />
      </FormCard>
      <FactFields control={control} />
      <FormCard title={t("editor.limitsTitle")}>
        <Text variant="label" color="textSecondary">
          {t("editor.limitsHint")}
        </Text>
        <FieldGrid>
          {LIMIT_FIELDS.map(({ name, labelKey, unit }) => (
            <NumberField key={name} control={control} name={name} label={t(labelKey)} unit={unit} />
          ))}
        </FieldGrid>
      </FormCard>
    </FormScreen>
  );
}
