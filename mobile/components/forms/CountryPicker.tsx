import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/Sheet";
import { useFormat } from "@/hooks/useFormat";

import { CountryList } from "./CountryList";
import { Field } from "./Field";
import { SelectButton } from "./SelectButton";

interface CountryPickerProps {
  label: string;
  value: string | null | undefined;
  onChange: (countryCode: string | undefined) => void;
  /** The label of the choice "no country". Without it, a chosen country cannot be cleared. */
  anyLabel?: string;
  hint?: string;
  error?: string;
}

export function CountryPicker({
  label,
  value,
  onChange,
  anyLabel,
  hint,
  error,
}: CountryPickerProps): ReactElement {
  const { t } = useTranslation("common");
  const { formatCountry } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectCountry(countryCode: string | undefined): void {
    setIsOpen(false);
    onChange(countryCode);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        value={value ? formatCountry(value) : anyLabel}
        placeholder={t("country.choose")}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isFullHeight
        isScrollable={false}
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <CountryList value={value ?? undefined} anyLabel={anyLabel} onSelect={selectCountry} />
      </Sheet>
    </Field>
  );
}
