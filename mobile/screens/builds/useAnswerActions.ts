import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { SheetAction } from "@/contexts/OverlayContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useEditActions } from "@/hooks/useEditActions";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useErrorToast } from "@/hooks/useOverlays";
import { useReportActions } from "@/hooks/useReportActions";
import { deleteAnswer } from "@/lib/api/answers";
import { setAcceptedAnswer } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";
import { removeAnswer, storeBuild } from "@/lib/builds/buildCache";

interface AnswerActions {
  menuActions: SheetAction[];
  canAccept: boolean;
  isAccepting: boolean;
  acceptAnswer: () => void;
}

export function useAnswerActions(
  answer: Schemas["Answer"],
  build: Schemas["BuildSummary"],
): AnswerActions {
  const { t } = useTranslation("builds");
  const { api, accountId } = useAccountScope();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const acceptance = useMutation({
    mutationFn: (answerId: string | null) => setAcceptedAnswer(api, build.id, answerId),
    onSuccess: (savedBuild) => storeBuild(queryClient, savedBuild),
    onError: showErrorToast,
  });
  const acceptAnswer = useMemberAction(() => acceptance.mutate(answer.id));
  const clearAcceptance = useMemberAction(() => acceptance.mutate(null));
  const acceptanceAction: SheetAction =
    build.acceptedAnswerId === answer.id
      ? { label: t("answers.unaccept"), icon: "close-circle-outline", onPress: clearAcceptance }
      : { label: t("answers.accept"), icon: "checkmark-circle-outline", onPress: acceptAnswer };

  const reportActions = useReportActions({
    targetType: "answer",
    targetId: answer.id,
    title: t("answers.menu", { name: answer.author.displayName }),
    isPublic: answer.status === "visible",
  });
  const editActions = useEditActions({
    onEdit: () => navigation.navigate("AnswerEditor", { postId: build.id, id: answer.id }),
    deleteDialog: { title: t("answers.deleteTitle") },
    onDelete: async () => {
      await deleteAnswer(api, answer.id);
      removeAnswer(queryClient, answer);
    },
  });

  const canAccept = build.authorId === accountId && answer.status === "visible";
  return {
    menuActions: [
      ...(canAccept ? [acceptanceAction] : []),
      ...(answer.authorId === accountId ? editActions : reportActions),
    ],
    canAccept,
    // The list recycles a card, with its mutation, for another answer.
    isAccepting: acceptance.isPending && acceptance.variables === answer.id,
    acceptAnswer,
  };
}
