import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "@/hooks/useBottomInset";

/** Lets an empty, error or loading state fill the screen, and scroll if large text overflows it. */
export function StateScrollView({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
