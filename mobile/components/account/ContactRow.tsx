import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useComposeMail } from "@/hooks/useComposeMail";
import { useServerConfig } from "@/hooks/useServerConfig";

export function ContactRow(): ReactNode {
  const { t } = useTranslation("settings");
  const composeMail = useComposeMail();
  const contactEmail = useServerConfig()?.contactEmail;

  if (!contactEmail) return null;
  return (
    <ListRow
      icon="mail-outline"
      title={t("contact")}
      subtitle={contactEmail}
      onPress={() => composeMail(contactEmail)}
    />
  );
}
