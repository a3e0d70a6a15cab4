import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";

export function FormCard({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      {title ? (
        <Text role="heading" variant="section">
          {title}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.card } });
