import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAppStores } from "@/contexts/AppStoresContext";
import type { SheetAction } from "@/contexts/OverlayContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useConfirm, useErrorToast, useToast } from "@/hooks/useOverlays";
import { useSignOut } from "@/hooks/useSignOut";
import { deleteAccount } from "@/lib/api/account";

/** Returns Sign out and Delete account. */
export function useAccountActions(): SheetAction[] {
  const { t } = useTranslation(["settings", "auth"]);
  const { eraseAccountData } = useAppStores();
  const scope = useAccountScope();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const signOut = useSignOut();
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount(scope.api);
      await eraseAccountData(scope);
    },
    onSuccess: () => showToast({ message: t("deletion.done") }),
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("deletion.title"),
      message: t("deletion.message"),
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return [
    { icon: "log-out-outline", label: t("auth:signOut.action"), onPress: signOut },
    {
      icon: "trash-outline",
      label: t("deletion.action"),
      isDestructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];
}
