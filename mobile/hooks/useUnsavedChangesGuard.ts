import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./useOverlays";

/**
 * Asks before Close, the back gesture or Android's back button discards changes.
 * Returns a function that disables the guard, to call before navigating after a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) return navigation.dispatch(data.action);
    void confirm({
      title: t("unsaved.title"),
      message: t("unsaved.message"),
      confirmLabel: t("actions.discard"),
      cancelLabel: t("unsaved.keepEditing"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
