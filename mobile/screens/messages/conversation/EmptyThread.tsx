import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Schemas } from "@/lib/api/types";

interface EmptyThreadProps {
  conversation: Schemas["Conversation"];
  onSend: (body: string) => void;
}

export function EmptyThread({ conversation: { listing }, onSend }: EmptyThreadProps): ReactElement {
  const { t } = useTranslation("messages");
  const hasSuggestion = useIsOnline() && listing?.status === "active";
  const body = t("emptyThread.suggestion");
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t("emptyThread.title")}
      message={listing ? t("emptyThread.listingMessage") : t("emptyThread.directMessage")}
      action={
        hasSuggestion
          ? { label: t("emptyThread.send", { body }), onPress: () => onSend(body) }
          : undefined
      }
    />
  );
}
