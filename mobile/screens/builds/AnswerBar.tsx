import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { CompactSuspendedNotice } from "@/components/ui/SuspendedNotice";
import { useAccount } from "@/hooks/useAccount";
import { useMemberAction } from "@/hooks/useMemberAction";

import { AnswerComposer } from "./AnswerComposer";

interface AnswerBarProps {
  postId: string;
  onSent: () => void;
}

/** The composer for a member, the sign-in button for a guest, or the notice of a suspension. */
export function AnswerBar({ postId, onSent }: AnswerBarProps): ReactElement {
  const { t } = useTranslation("builds");
  const account = useAccount();
  const [isFocusRequested, setIsFocusRequested] = useState(false);
  const startAnswer = useMemberAction(() => setIsFocusRequested(true));

  if (!account?.isProfileComplete) {
    return (
      <ActionBar>
        <Button
          isExpanded
          label={t("answers.write")}
          icon="chatbubble-outline"
          onPress={startAnswer}
        />
      </ActionBar>
    );
  }
  if (account.status === "suspended") return <ActionBar notice={<CompactSuspendedNotice />} />;
  return <AnswerComposer postId={postId} isFocusRequested={isFocusRequested} onSent={onSent} />;
}
