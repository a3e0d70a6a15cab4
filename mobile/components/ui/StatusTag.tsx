import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { statusAppearances, type ItemStatus } from "./statuses";
import { Tag } from "./Tag";

interface StatusTagProps {
  status: ItemStatus;
  isOnPhoto?: boolean;
}

/** Renders nothing for an item in its normal, public status. */
export function StatusTag({ status, isOnPhoto }: StatusTagProps): ReactElement | null {
  const { t } = useTranslation("common");
  if (status === "visible" || status === "approved" || status === "active") return null;
  return <Tag label={t(`status.${status}`)} isOnPhoto={isOnPhoto} {...statusAppearances[status]} />;
}
