import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Spinner } from "@/components/ui/Spinner";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useServices } from "@/contexts/ServicesContext";
import { useApi } from "@/hooks/useApi";
import { useErrorToast } from "@/hooks/useOverlays";
import { useUpdateAccount } from "@/hooks/useUpdateAccount";
import { exportAccount } from "@/lib/api/account";
import type { Schemas } from "@/lib/api/types";

import { useAccountActions } from "./useAccountActions";

export function AccountSettings({ account }: { account: Schemas["Account"] }): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const actions = useAccountActions();

  return (
    <Section title={t("account")}>
      {account.email ? (
        <RowGroup>
          <ListRow title={t("signedInAs")} subtitle={account.email} />
          <MessageMailRow isEnabled={account.isMessageMailEnabled} />
        </RowGroup>
      ) : null}
      <RowGroup>
        <ListRow
          icon="ban-outline"
          title={t("blocked.title")}
          onPress={() => navigation.navigate("BlockedMembers")}
        />
        <ExportRow />
        {actions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} trailing={null} {...action} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MessageMailRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation("settings");
  const { mutate, isPending } = useMutation({
    mutationFn: useUpdateAccount(),
    onError: useErrorToast(),
  });
  return (
    <SwitchRow
      label={t("mail.label")}
      description={t("mail.description")}
      value={isEnabled}
      disabled={isPending}
      onChange={(isMessageMailEnabled) => mutate({ isMessageMailEnabled })}
    />
  );
}

function ExportRow(): ReactElement {
  const { t } = useTranslation("settings");
  const api = useApi();
  const { sharing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const text = JSON.stringify(await exportAccount(api), null, 2);
      await sharing.shareFile({ name: "vanfolk-data.json", mimeType: "application/json", text });
    },
    onError: useErrorToast(),
  });
  return (
    <ListRow
      icon="download-outline"
      title={t("export")}
      trailing={isPending ? <Spinner /> : null}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}
