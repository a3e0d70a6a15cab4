import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { SelectButton } from "@/components/forms/SelectButton";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { CURRENCIES, type Currency } from "@/lib/market/currencies";

interface CurrencyPickerProps {
  value: Currency;
  hint?: string;
  onChange: (currency: Currency) => void;
}

export function CurrencyPicker({ value, hint, onChange }: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation("market");
  const [isOpen, setIsOpen] = useState(false);
  const label = t("fields.currency");

  function selectCurrency(currency: Currency): void {
    setIsOpen(false);
    onChange(currency);
  }

  return (
    <Field label={label} hint={hint}>
      <SelectButton
        label={label}
        value={value}
        placeholder={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View>
          {CURRENCIES.map((currency) => (
            <ListRow
              key={currency}
              title={`${t(`currencies.${currency}`)} (${currency})`}
              isSelected={currency === value}
              onPress={() => selectCurrency(currency)}
            />
          ))}
        </View>
      </Sheet>
    </Field>
  );
}
