import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { PagedQuery } from "@/hooks/usePagedQuery";

import { Button } from "./Button";
import { Notice } from "./Notice";
import { Spinner } from "./Spinner";

export type NextPageQuery = Pick<
  PagedQuery<unknown>,
  "error" | "isFetching" | "hasNextPage" | "isFetchNextPageError" | "fetchNextPage"
>;

export function PagedListFooter({ query }: { query: NextPageQuery }): ReactElement | null {
  const { t } = useTranslation("common");
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;

  function renderContent(): ReactElement {
    if (query.isFetching) return <Spinner />;
    if (query.isFetchNextPageError) {
      const action = { label: t("actions.retry"), onPress: query.fetchNextPage };
      return <Notice tone="danger" message={getErrorText(query.error)} action={action} />;
    }
    // Visible only if the list reached its end during a refetch, which ignores `fetchNextPage`.
    return <Button label={t("actions.showMore")} variant="ghost" onPress={query.fetchNextPage} />;
  }

  return <View style={styles.footer}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  footer: { minHeight: 64, justifyContent: "center", padding: spacing.gap / 2 },
});
