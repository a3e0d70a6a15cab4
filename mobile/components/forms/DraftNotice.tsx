import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useConfirm } from "@/hooks/useOverlays";

/** Says that the form shows a restored draft, and asks before it calls `onDiscard`. */
export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation("common");
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const options = {
      title: t("draft.discardTitle"),
      confirmLabel: t("actions.discard"),
      isDestructive: true,
    };
    if (await confirm(options)) onDiscard();
  }

  return (
    <Notice
      icon="document-text-outline"
      message={t("draft.restored")}
      action={{ label: t("draft.discard"), onPress: () => void confirmDiscard() }}
    />
  );
}
