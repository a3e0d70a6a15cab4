import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CharacterCounter } from "@/components/forms/CharacterCounter";
import { ComposerInput } from "@/components/forms/ComposerInput";
import { Notice } from "@/components/ui/Notice";
import { CompactSuspendedNotice } from "@/components/ui/SuspendedNotice";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";
import { limits } from "@/lib/validation/limits.gen";
import { createTextSchema } from "@/lib/validation/schemas";

const bodySchema = createTextSchema(limits.MessageInput.body);

interface MessageComposerProps {
  conversation: Schemas["Conversation"];
  onSend: (body: string) => void;
}

/** The message field, or the reason that the member cannot write. */
export function MessageComposer(props: MessageComposerProps): ReactElement {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const isSuspended = useAccount()?.status === "suspended";

  function renderContent(): ReactElement {
    if (!props.conversation.otherMember) return <Notice message={t("composer.memberDeleted")} />;
    return isSuspended ? <CompactSuspendedNotice /> : <MessageField {...props} />;
  }

  return <View style={styles.bar}>{renderContent()}</View>;
}

/** Holds the text itself, so that a keystroke does not render the thread, and stores it as a draft. */
function MessageField({ conversation, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation("messages");
  const isOnline = useIsOnline();
  const { storage } = useAccountScope();
  const draftKey = `draft:message:${conversation.id}`;
  const [text, setText] = useState(() => storage.getString(draftKey) ?? "");
  const body = bodySchema.safeParse(text).data;

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText) storage.set(draftKey, nextText);
    else storage.remove(draftKey);
  }

  function sendText(): void {
    if (!body) return;
    onSend(body);
    changeText("");
  }

  return (
    <>
      <CharacterCounter text={text} maxLength={limits.MessageInput.body.maxLength} />
      <ComposerInput
        aria-label={t("composer.label")}
        placeholder={t("composer.label")}
        value={text}
        onChangeText={changeText}
        sendLabel={t("composer.send")}
        canSend={body !== undefined && isOnline}
        onSend={sendText}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
