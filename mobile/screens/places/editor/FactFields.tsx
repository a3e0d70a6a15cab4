import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipsField } from "@/components/forms/ChipsField";
import { FormCard } from "@/components/forms/FormCard";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import { amenityIcons } from "@/components/map/placeIcons";
import { AMENITIES } from "@/lib/places/types";
import { limits } from "@/lib/validation/limits.gen";

import type { PlaceFormControl } from "./usePlaceForm";

export function FactFields({ control }: { control: PlaceFormControl }): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const isFree = useWatch({ control, name: "isFree" });
  const unknownOption = { value: null, label: t("common:unknown") };
  return (
    <FormCard title={t("editor.factsTitle")}>
      <ChipsField
        control={control}
        name="amenities"
        label={t("amenitiesTitle")}
        options={AMENITIES.map((value) => ({
          value,
          label: t(`amenities.${value}`),
          icon: amenityIcons[value],
        }))}
      />
      <ChipsField
        control={control}
        name="isOvernightAllowed"
        label={t("facts.overnight")}
        options={[
          { value: true, label: t("facts.allowed") },
          { value: false, label: t("facts.notAllowed") },
          unknownOption,
        ]}
      />
      <ChipsField
        control={control}
        name="isFree"
        label={t("facts.price")}
        options={[
          { value: true, label: t("facts.free") },
          { value: false, label: t("facts.paid") },
          unknownOption,
        ]}
      />
      {!isFree && (
        <TextField
          control={control}
          name="priceText"
          label={t("editor.priceText")}
          placeholder={t("editor.pricePlaceholder")}
          maxLength={limits.PlaceInput.priceText.maxLength}
        />
      )}
      <NumberField
        isInteger
        control={control}
        name="maxStayHours"
        label={t("facts.maxStay")}
        unit={t("editor.hoursUnit")}
      />
      <TextField
        control={control}
        name="url"
        label={t("detail.website")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormCard>
  );
}
