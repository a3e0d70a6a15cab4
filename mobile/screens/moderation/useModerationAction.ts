import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/useApi";
import { useErrorToast, useToast } from "@/hooks/useOverlays";
import { hasErrorCode } from "@/lib/api/errors";
import { createModerationAction, moderationKeys } from "@/lib/api/moderation";
import type { Schemas } from "@/lib/api/types";

type ActionInput = Schemas["ModerationActionInput"];

/**
 * Returns a function that applies an action and resolves once the open queue or log shows it.
 * It also resolves, with a message, if another moderator or the author was faster.
 */
export function useModerationAction(): (input: ActionInput) => Promise<void> {
  const { t } = useTranslation("moderation");
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async (input) => {
    try {
      await createModerationAction(api, input);
      showToast({ message: t(`results.${input.action}`) });
    } catch (error) {
      if (hasErrorCode(error, "version_conflict")) {
        showToast({ message: t("itemChanged"), tone: "danger" });
      } else if (hasErrorCode(error, "already_moderated") || hasErrorCode(error, "not_found")) {
        showErrorToast(error);
      } else {
        throw error;
      }
    }
    // An action can add an item to any feed or remove one from it.
    void queryClient.invalidateQueries();
    await queryClient.invalidateQueries({ queryKey: moderationKeys.all }, { cancelRefetch: false });
  };
}

/** `useModerationAction` for a button: tracks the pending input and shows a failure as a toast. */
export function useModerationMutation(): UseMutationResult<void, unknown, ActionInput> {
  return useMutation({ mutationFn: useModerationAction(), onError: useErrorToast() });
}
