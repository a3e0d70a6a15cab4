import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { Button } from "./Button";
import { Text } from "./Text";
import type { Action } from "./types";

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, paddingTop: spacing.sm },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.gap },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { flexShrink: 1, margin: -spacing.sm },
});
