import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/ServicesContext";

import { useToast } from "./useOverlays";

/** Returns a function that opens a new mail, or copies `address` on a phone without a mail app. */
export function useComposeMail(): (address: string) => Promise<void> {
  const { t } = useTranslation("settings");
  const { links, copyText } = useServices();
  const showToast = useToast();

  return async (address) => {
    try {
      await links.openUrl(`mailto:${address}`);
    } catch {
      await copyText(address);
      showToast({ message: t("contactCopied") });
    }
  };
}
