import { useTranslation } from "react-i18next";

import { useAppStores } from "@/contexts/AppStoresContext";
import { revokeSession } from "@/lib/api/auth";

import { useAccountScope } from "./useAccountScope";
import { useConfirm } from "./useOverlays";

/** Returns a function that asks first, and names the changes that would be lost. */
export function useSignOut(): () => void {
  const { t } = useTranslation("auth");
  const { signOutHandlers, eraseAccountData } = useAppStores();
  const scope = useAccountScope();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const count = [...signOutHandlers].reduce(
      (sum, handler) => sum + (handler.countUnsyncedChanges?.() ?? 0),
      0,
    );
    const isConfirmed = await confirm({
      title: t("signOut.title"),
      message: count > 0 ? t("signOut.unsyncedMessage", { count }) : t("signOut.message"),
      confirmLabel: count > 0 ? t("signOut.confirmAnyway") : t("signOut.action"),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    // Offline, the token cannot be revoked, but the device deletes it either way.
    revokeSession(scope.api).catch(() => {});
    await eraseAccountData(scope);
  }

  return () => void confirmSignOut();
}
