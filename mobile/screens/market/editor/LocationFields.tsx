import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountryPicker } from "@/components/forms/CountryPicker";
import { Field } from "@/components/forms/Field";
import { FormCard } from "@/components/forms/FormCard";
import { SelectButton } from "@/components/forms/SelectButton";
import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { Spinner } from "@/components/ui/Spinner";
import { useLocationSearch } from "@/hooks/useLocationSearch";
import type { Position } from "@/lib/geo/position";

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

interface TownSearchProps {
  country: string | undefined;
  onSelect: (name: string, position: Position | null) => void;
}

/** Always offers the typed name too: the search lacks small villages and needs a connection. */
function TownSearch({ country, onSelect }: TownSearchProps): ReactElement {
  const { t } = useTranslation("market");
  const [searchText, setSearchText] = useState("");
  const { data, isLoading } = useLocationSearch({ text: searchText, country, kind: "town" });
  return (
    <>
      <SearchField
        autoFocus
        placeholder={t("town.search")}
        value={searchText}
        onSearch={setSearchText}
      />
      {isLoading && <Spinner />}
      <View>
        {data?.map(({ label, area, lat, lon }) => (
          <ListRow
            key={`${lat},${lon}`}
            icon="location-outline"
            title={label}
            subtitle={area}
            trailing={null}
            onPress={() => onSelect(label, { lat, lon })}
          />
        ))}
        {searchText !== "" && (
          <ListRow
            icon="create-outline"
            title={t("town.useTyped", { name: searchText })}
            trailing={null}
            onPress={() => onSelect(searchText, null)}
          />
        )}
      </View>
    </>
  );
}
