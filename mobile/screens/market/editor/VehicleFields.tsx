import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldGrid } from "@/components/forms/FieldGrid";
import { FormCard } from "@/components/forms/FormCard";
import { NumberField } from "@/components/forms/NumberField";

import type { ListingFormHandle } from "./useListingForm";

export function VehicleFields({ control }: Pick<ListingFormHandle, "control">): ReactElement {
  const { t } = useTranslation("market");
  const fieldProps = { control, isInteger: true };
  return (
    <FormCard title={t("editor.vehicle")}>
      <FieldGrid>
        <NumberField {...fieldProps} name="year" label={t("fields.year")} />
        <NumberField {...fieldProps} name="mileageKm" label={t("fields.mileage")} unit="km" />
        <NumberField {...fieldProps} name="seatCount" label={t("fields.seats")} />
        <NumberField {...fieldProps} name="berthCount" label={t("fields.berths")} />
      </FieldGrid>
    </FormCard>
  );
}
