import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";

import { EmptyState } from "./EmptyState";

export function NoResultsState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation("common");
  return (
    <EmptyState
      icon="search-outline"
      title={t("states.noResults.title")}
      message={t("states.noResults.message")}
      action={{ label: t("filters.clear"), onPress: onClear }}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation("common");
  const getErrorText = useErrorText();
  return (
    <EmptyState
      icon="warning-outline"
      title={t("states.error.title")}
      message={getErrorText(error)}
      action={{ label: t("actions.retry"), onPress: onRetry }}
    />
  );
}

export function OfflineState(): ReactElement {
  const { t } = useTranslation("common");
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("states.offline.title")}
      message={t("states.offline.message")}
    />
  );
}

export function RemovedState(): ReactElement {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trail-sign-outline"
      title={t("states.removed.title")}
      message={t("states.removed.message")}
      action={{ label: t("states.removed.action"), onPress: () => navigation.goBack() }}
    />
  );
}

export interface QueryStatus {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface MissingDataStateProps {
  query: QueryStatus;
  skeleton: ReactNode;
}

/** The state of a query that has no data: offline, failed or loading. */
export function MissingDataState({ query, skeleton }: MissingDataStateProps): ReactElement {
  const { t } = useTranslation("common");
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t("states.loading")}>
      {skeleton}
    </View>
  );
}
