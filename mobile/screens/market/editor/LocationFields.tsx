import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CountryPicker } from "@/components/forms/CountryPicker";
import { Field } from "@/components/forms/Field";
import { FormCard } from "@/components/forms/FormCard";
import { SelectButton } from "@/components/forms/SelectButton";
import { Sheet } from "@/components/ui/Sheet";
import type { Position } from "@/lib/geo/position";

import { TownSearch } from "./TownSearch";
import type { ListingFormHandle } from "./useListingForm";

export function LocationFields({
  form: { control, setValue },
}: {
  form: ListingFormHandle;
}): ReactElement {
  const { t } = useTranslation("market");
  const { field, fieldState } = useController({ control, name: "city" });
  const country = useController({ control, name: "country" });
  const [isOpen, setIsOpen] = useState(false);
  const label = t("fields.town");

  function selectTown(name: string, position: Position | null): void {
    setIsOpen(false);
    setValue("cityPosition", position, { shouldDirty: true });
    field.onChange(name);
  }

  function selectCountry(countryCode: string | undefined): void {
    if (countryCode !== country.field.value) selectTown("", null);
    country.field.onChange(countryCode);
  }

  return (
    <FormCard title={t("fields.location")}>
      <CountryPicker
        label={t("fields.country")}
        value={country.field.value}
        error={country.fieldState.error?.message}
        onChange={selectCountry}
      />
      <Field label={label} hint={t("town.hint")} error={fieldState.error?.message}>
        <SelectButton
          icon="search"
          label={label}
          value={field.value || undefined}
          placeholder={t("town.choose")}
          hasError={fieldState.invalid}
          onPress={() => setIsOpen(true)}
        />
        <Sheet isFullHeight isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
          <TownSearch country={country.field.value ?? undefined} onSelect={selectTown} />
        </Sheet>
      </Field>
    </FormCard>
  );
}
