import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { useMemberAction } from "@/hooks/useMemberAction";

/** A guest arrives here through the link of a mail. */
export function GuestState(): ReactElement {
  const { t } = useTranslation("messages");
  const promptSignIn = useMemberAction(() => {}, { isPrivate: true });
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t("guest.title")}
      action={{ label: t("guest.action"), onPress: promptSignIn }}
    />
  );
}
