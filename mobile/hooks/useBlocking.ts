import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi } from "./useApi";
import { useConfirm, useErrorToast, useToast } from "./useOverlays";
import type { Schemas } from "@/lib/api/types";
import { setUserBlocked } from "@/lib/api/users";

type User = Schemas["UserSummary"];

/** Both functions report their own errors and resolve to whether the change was saved. */
interface Blocking {
  /** Shows a confirmation dialog first. */
  blockUser: (user: User) => Promise<boolean>;
  unblockUser: (user: User) => Promise<boolean>;
}

export function useBlocking(): Blocking {
  const { t } = useTranslation("profile");
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function saveBlock({ id, displayName: name }: User, isBlocked: boolean): Promise<boolean> {
    try {
      await setUserBlocked(api, id, isBlocked);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast({ message: t(isBlocked ? "block.blocked" : "block.unblocked", { name }) });
    // A block changes every feed, detail and conversation list.
    void queryClient.invalidateQueries();
    return true;
  }

  return {
    blockUser: async (user) => {
      const isConfirmed = await confirm({
        title: t("block.title", { name: user.displayName }),
        message: t("block.message"),
        confirmLabel: t("block.action"),
        isDestructive: true,
      });
      return isConfirmed && saveBlock(user, true);
    },
    unblockUser: (user) => saveBlock(user, false),
  };
}
