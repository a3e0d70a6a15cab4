import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenConversation } from "@/hooks/useOpenConversation";

export function BuyerActionBar({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation("market");
  const isOnline = useIsOnline();
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <ActionBar>
      <Button
        isExpanded
        icon="chatbubble-ellipses-outline"
        label={t("detail.messageSeller")}
        isLoading={isOpening}
        disabled={!isOnline}
        onPress={() => openConversation({ listingId })}
      />
    </ActionBar>
  );
}
