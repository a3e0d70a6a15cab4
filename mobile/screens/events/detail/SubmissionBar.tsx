import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { useAccount } from "@/hooks/useAccount";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { Schemas } from "@/lib/api/types";
import { canChangeEvent } from "@/lib/events/permissions";

/** The main action of an event that nobody can attend yet. */
export function SubmissionBar({ event }: { event: Schemas["Event"] }): ReactElement | null {
  const { t } = useTranslation("events");
  const account = useAccount();
  const navigation = useNavigation();
  const openEditor = useMemberAction(() => navigation.navigate("EventEditor", { id: event.id }));
  if (event.status === "approved" || !canChangeEvent(event, account)) return null;
  return (
    <ActionBar>
      <Button
        isExpanded
        label={t("editor.editTitle")}
        icon="create-outline"
        variant={event.status === "rejected" ? "primary" : "secondary"}
        onPress={openEditor}
      />
    </ActionBar>
  );
}
