import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContactAction } from "@/hooks/useContactAction";

import { Notice, type NoticeProps } from "./Notice";

/** A notice of a moderator's decision, with a link to contest it. */
export function AppealNotice(props: Omit<NoticeProps, "action">): ReactElement {
  const { t } = useTranslation("common");
  return <Notice {...props} action={useContactAction(t("notices.appeal"))} />;
}
