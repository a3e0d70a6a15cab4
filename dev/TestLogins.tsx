import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { spacing } from "@/constants/theme";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useServices } from "@/contexts/ServicesContext";
import { useErrorToast } from "@/hooks/useOverlays";

import { createTestSession, TEST_LOGIN_LABELS, type TestLoginName } from "./devServerClient";

export function TestLogins(): ReactElement {
  const { apiUrl, links } = useServices();
  const { session } = useAppStores();
  const showErrorToast = useErrorToast();

  function signIn(name: TestLoginName): void {
    createTestSession(apiUrl, name).then(session.startSession, showErrorToast);
  }

  return (
    <View testID="test-logins" style={styles.container}>
      <ChipRow isWrapped>
        {Object.entries(TEST_LOGIN_LABELS).map(([name, label]) => (
          <Chip key={name} label={label} onPress={() => signIn(name as TestLoginName)} />
        ))}
        <Chip
          icon="mail-outline"
          label="Inbox"
          onPress={() => links.openWebPage(`${apiUrl}/dev/inbox`)}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: -spacing.sm } });
