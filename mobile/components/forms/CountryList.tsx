import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { NoResultsState } from "@/components/ui/QueryStates";
import { SearchField } from "@/components/ui/SearchField";
import { LISTED_COUNTRY_CODES } from "@/constants/countries";
import { useLocale } from "@/contexts/LocaleContext";
import { foldText } from "@/lib/format/text";
import { loadTranslations } from "@/locales";

interface CountryListProps {
  value: string | undefined;
  /** The label of a first row that selects no country. */
  anyLabel?: string;
  onSelect: (countryCode: string | undefined) => void;
}

export function CountryList({ value, anyLabel, onSelect }: CountryListProps): ReactElement {
  const { t } = useTranslation("common");
  const { language } = useLocale();
  const [searchText, setSearchText] = useState("");
  const foldedSearchText = foldText(searchText);
  // Each locale file is ordered by name.
  const countries = Object.entries(loadTranslations(language).countries).filter(([code, name]) =>
    searchText
      ? foldText(name).includes(foldedSearchText)
      : LISTED_COUNTRY_CODES.has(code) || code === value,
  );

  function renderRow(code: string | undefined, name: string): ReactElement {
    return (
      <ListRow key={name} title={name} isSelected={code === value} onPress={() => onSelect(code)} />
    );
  }

  return (
    <>
      <SearchField placeholder={t("country.search")} value={searchText} onSearch={setSearchText} />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {anyLabel && !searchText ? renderRow(undefined, anyLabel) : null}
        {countries.map(([code, name]) => renderRow(code, name))}
        {countries.length === 0 && <NoResultsState onClear={() => setSearchText("")} />}
      </ScrollView>
    </>
  );
}
