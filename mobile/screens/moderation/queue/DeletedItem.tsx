import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

interface DeletedItemProps {
  item: NonNullable<Schemas["Report"]["deletedItem"]>;
}

/** The copy of an item that was deleted while its report was open. */
export function DeletedItem({ item: { targetType, title, body } }: DeletedItemProps): ReactElement {
  const { t } = useTranslation("moderation");
  return (
    <Card style={styles.card}>
      <Text variant="metadataStrong" color="textSecondary">
        {`${t(`targets.${targetType}`)} · ${t("deletedAfterReport")}`}
      </Text>
      {title ? <Text variant="labelStrong">{title}</Text> : null}
      {body ? (
        <Text variant="label" selectable>
          {body}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, marginTop: spacing.xs, padding: spacing.gap } });
