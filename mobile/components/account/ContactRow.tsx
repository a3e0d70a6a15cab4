import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/hooks/useOverlays";
import { useServerConfig } from "@/hooks/useServerConfig";

/** Opens a mail to the operator, or copies the address on a phone without a mail app. */
export function ContactRow(): ReactNode {
  const { t } = useTranslation("settings");
  const { links, copyText } = useServices();
  const showToast = useToast();
  const contactEmail = useServerConfig()?.contactEmail;

  async function composeMail(address: string): Promise<void> {
    try {
      await links.openUrl(`mailto:${address}`);
    } catch {
      await copyText(address);
      showToast({ message: t("contactCopied") });
    }
  }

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
