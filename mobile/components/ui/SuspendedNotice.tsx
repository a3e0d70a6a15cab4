import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStores } from "@/contexts/AppStoresContext";
import { useAccount } from "@/hooks/useAccount";

import { AppealNotice } from "./AppealNotice";
import { Notice } from "./Notice";

/** Renders nothing unless the signed-in account is suspended. */
export function SuspendedNotice(): ReactElement | null {
  const { t } = useTranslation("common");
  const account = useAccount();
  if (account?.status !== "suspended") return null;
  const reason = account.suspensionReason;
  return (
    <AppealNotice
      tone="danger"
      icon="ban-outline"
      title={t("notices.suspended.title")}
      message={reason ? t("notices.reason", { reason }) : t("notices.suspended.message")}
    />
  );
}

/** Replaces a docked composer, where a long reason would cover the content. */
export function CompactSuspendedNotice(): ReactElement {
  const { t } = useTranslation("common");
  const { memberPrompt$ } = useAppStores();
  const showReason = (): void => void memberPrompt$.openSheet.set("suspension");
  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title={t("notices.suspended.title")}
      action={{ label: t("notices.suspended.showReason"), onPress: showReason }}
    />
  );
}
