import { useTranslation } from "react-i18next";

import type { Action } from "@/components/ui/types";
import { useServices } from "@/contexts/ServicesContext";

import { useToast } from "./useOverlays";
import { useServerConfig } from "./useServerConfig";

/**
 * Returns an action that opens a mail to the operator, or copies the address on a phone without a
 * mail app. It is undefined until the server's configuration has loaded.
 */
export function useContactAction(label: string): Action | undefined {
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

  return contactEmail ? { label, onPress: () => void composeMail(contactEmail) } : undefined;
}
