import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MenuButton } from "@/components/ui/MenuButton";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

import { AuthorRow } from "./AuthorRow";
import { useAnswerActions } from "./useAnswerActions";

interface AnswerCardProps {
  answer: Schemas["Answer"];
  build: Schemas["BuildSummary"];
}

export function AnswerCard({ answer, build }: AnswerCardProps): ReactElement {
  const { t } = useTranslation("builds");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { menuActions, canAccept, isAccepting, acceptAnswer } = useAnswerActions(answer, build);
  const isAccepted = build.acceptedAnswerId === answer.id;

  return (
    <Card style={isAccepted && styles.accepted}>
      {isAccepted && <Tag label={t("answers.accepted")} tone="success" icon="checkmark-circle" />}
      <View style={styles.author}>
        <AuthorRow
          item={answer}
          trailing={
            <MenuButton
              label={t("answers.menu", { name: answer.author.displayName })}
              actions={menuActions}
            />
          }
        />
      </View>
      <StatusNotice status={answer.status} reason={answer.hiddenReason} />
      <Text selectable>{answer.body}</Text>
      {canAccept && build.isQuestion && !build.acceptedAnswerId && (
        <Button
          label={t("answers.accept")}
          icon="checkmark"
          variant="secondary"
          size="small"
          isLoading={isAccepting}
          disabled={!isOnline}
          onPress={acceptAnswer}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  accepted: { borderWidth: 1.5, borderColor: colors.success },
  author: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
}));
