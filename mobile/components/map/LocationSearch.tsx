import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ErrorState } from "@/components/ui/QueryStates";
import { SearchField } from "@/components/ui/SearchField";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLocationSearch } from "@/hooks/useLocationSearch";
import type { LocationQuery } from "@/lib/api/geocoding";
import type { Schemas } from "@/lib/api/types";

/** The server finds nothing for shorter text. */
const MIN_TEXT_LENGTH = 2;

const locationIcons: Record<Schemas["LocationKind"], IconName> = {
  town: "business-outline",
  place: "location-outline",
  event: "calendar-outline",
  address: "home-outline",
  coordinates: "locate-outline",
};

interface LocationSearchProps extends Omit<LocationQuery, "text"> {
  placeholder?: string;
  autoFocus?: boolean;
  /** Shown below the field while it is empty. */
  idleContent?: ReactNode;
  onSelect: (location: Schemas["Location"]) => void;
}

/** A type-ahead field with its results. It fills a parent of fixed height, such as a full sheet. */
export function LocationSearch({
  placeholder,
  autoFocus,
  idleContent,
  onSelect,
  ...options
}: LocationSearchProps): ReactElement {
  const { t } = useTranslation("places");
  const [text, setText] = useState("");

  function selectLocation(location: Schemas["Location"]): void {
    Keyboard.dismiss();
    setText("");
    onSelect(location);
  }

  return (
    <View style={styles.container}>
      <SearchField
        placeholder={placeholder ?? t("search.placeholder")}
        value={text}
        onSearch={setText}
        autoFocus={autoFocus}
      />
      {text.length < MIN_TEXT_LENGTH ? (
        idleContent
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <LocationResults query={{ ...options, text }} onSelect={selectLocation} />
        </ScrollView>
      )}
    </View>
  );
}

function LocationResults({
  query,
  onSelect,
}: { query: LocationQuery } & Pick<LocationSearchProps, "onSelect">): ReactNode {
  const { t } = useTranslation("places");
  const { formatCountry } = useFormat();
  const isOnline = useIsOnline();
  const { data: locations, error, refetch } = useLocationSearch(query);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!locations) return <RowSkeleton />;
  if (locations.length === 0) {
    return (
      <EmptyState
        icon={isOnline ? "search-outline" : "cloud-offline-outline"}
        title={t("search.noResults")}
        message={t(isOnline ? "search.noResultsHint" : "search.offlineHint")}
      />
    );
  }
  return locations.map((location, index) => (
    <ListRow
      key={index}
      icon={locationIcons[location.kind]}
      title={location.label}
      subtitle={[location.area, location.country && formatCountry(location.country)]
        .filter(Boolean)
        .join(", ")}
      trailing={null}
      onPress={() => onSelect(location)}
    />
  ));
}

const styles = StyleSheet.create({ container: { flex: 1, gap: spacing.gap } });
