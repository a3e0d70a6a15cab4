import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useChatClient } from "@/contexts/ChatContext";
import { useErrorText } from "@/hooks/useErrorText";
import { useConfirm } from "@/hooks/useOverlays";
import { ApiError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

interface SendFailureProps {
  clientId: string;
  problem: Schemas["Problem"];
}

export function SendFailure({ clientId, problem }: SendFailureProps): ReactElement {
  const { t } = useTranslation(["messages", "common"]);
  const { outbox } = useChatClient();
  const getErrorText = useErrorText();
  const confirm = useConfirm();
  const isRetryable = problem.code !== "member_blocked" && problem.code !== "member_deleted";
  const discardLabel = t("common:actions.discard");

  async function confirmDiscard(): Promise<void> {
    const options = { title: t("discardTitle"), confirmLabel: discardLabel, isDestructive: true };
    if (await confirm(options)) outbox.removeMessage(clientId);
  }

  return (
    <>
      <Text role="alert" variant="metadata" color="danger" style={styles.reason}>
        {`${t("states.failed")}. ${getErrorText(new ApiError(problem))}`}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="ghost"
          size="small"
          label={discardLabel}
          onPress={() => void confirmDiscard()}
        />
        {isRetryable && (
          <Button
            variant="ghost"
            size="small"
            label={t("common:actions.retry")}
            onPress={() => outbox.retryMessage(clientId)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: "80%", paddingTop: spacing.xs, textAlign: "right" },
  actions: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});
