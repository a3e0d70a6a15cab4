import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, type EmptyStateProps } from "@/components/ui/EmptyState";
import { StateScrollView } from "@/components/ui/StateScrollView";
import { useMemberAction } from "@/hooks/useMemberAction";

/** Replaces the content of a members' screen that a guest opened through a link. */
export function GuestState(props: Omit<EmptyStateProps, "action">): ReactElement {
  const { t } = useTranslation("auth");
  const promptSignIn = useMemberAction(() => {}, { isPrivate: true });
  return (
    <StateScrollView>
      <EmptyState {...props} action={{ label: t("signIn"), onPress: promptSignIn }} />
    </StateScrollView>
  );
}
