import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppealNotice } from "./AppealNotice";
import { Notice } from "./Notice";
import { statusAppearances, type ItemStatus } from "./statuses";

interface StatusNoticeProps {
  status: ItemStatus;
  /** The moderator's reason. A hidden item has none if reports hid it. */
  reason?: string;
}

/** Explains why other members cannot see an item, and renders nothing if they can. */
export function StatusNotice({ status, reason }: StatusNoticeProps): ReactElement | null {
  const { t } = useTranslation("common");
  if (status !== "pending" && status !== "rejected" && status !== "hidden") return null;
  const Component = status === "hidden" ? AppealNotice : Notice;
  return (
    <Component
      {...statusAppearances[status]}
      title={t(`notices.${status}.title`)}
      message={reason ? t("notices.reason", { reason }) : t(`notices.${status}.message`)}
    />
  );
}
