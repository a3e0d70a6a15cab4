import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { Spinner } from "@/components/ui/Spinner";
import { useLocationSearch } from "@/hooks/useLocationSearch";
import type { Position } from "@/lib/geo/position";

interface TownSearchProps {
  country: string | undefined;
  onSelect: (name: string, position: Position | null) => void;
}

/** Always offers the typed name too: the search lacks small villages and needs a connection. */
export function TownSearch({ country, onSelect }: TownSearchProps): ReactElement {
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
