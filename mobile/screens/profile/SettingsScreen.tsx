import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/useAccount";
import { useContactAction } from "@/hooks/useContactAction";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";
import { version } from "@/package.json";

import { AccountSettings } from "./AccountSettings";
import { DisplaySettings } from "./DisplaySettings";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const account = useAccount();
  const contactAction = useContactAction(t("contact"));
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <DetailScrollView>
        <DetailBody>
          <DisplaySettings />
          {account && <AccountSettings account={account} />}
          <Section title={t("about")}>
            <RowGroup>
              <ListRow
                icon="people-outline"
                title={t("rules")}
                onPress={() => openLegalPage("rules")}
              />
              <ListRow
                icon="lock-closed-outline"
                title={t("privacy")}
                onPress={() => openLegalPage("privacy")}
              />
              <ListRow
                icon="ribbon-outline"
                title={t("credits.title")}
                onPress={() => navigation.navigate("Credits")}
              />
              {contactAction && (
                <ListRow
                  icon="mail-outline"
                  title={contactAction.label}
                  onPress={contactAction.onPress}
                />
              )}
            </RowGroup>
          </Section>
          <Text variant="metadata" color="textSecondary" style={styles.version}>
            {t("version", { version })}
          </Text>
        </DetailBody>
      </DetailScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
