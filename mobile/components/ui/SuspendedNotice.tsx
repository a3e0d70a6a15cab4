import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/useAccount";

import { AppealNotice } from "./AppealNotice";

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
