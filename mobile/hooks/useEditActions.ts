import { useTranslation } from "react-i18next";

import type { ConfirmOptions, SheetAction } from "@/contexts/OverlayContext";

import { useMemberAction } from "./useMemberAction";
import { useConfirm, useErrorToast } from "./useOverlays";

interface EditActionOptions {
  onEdit: () => void;
  /** `confirmLabel` defaults to Delete, and is also the label of the action. */
  deleteDialog: Pick<ConfirmOptions, "title" | "message"> & { confirmLabel?: string };
  /** Runs after the confirmation. A rejection is shown as a toast. */
  onDelete: () => Promise<void>;
}

/** Returns the Edit and Delete rows of an item's action sheet. */
export function useEditActions({
  onEdit,
  deleteDialog,
  onDelete,
}: EditActionOptions): SheetAction[] {
  const { t } = useTranslation("common");
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const editItem = useMemberAction(onEdit);
  const confirmLabel = deleteDialog.confirmLabel ?? t("actions.delete");

  async function deleteItem(): Promise<void> {
    if (await confirm({ ...deleteDialog, confirmLabel, isDestructive: true })) await onDelete();
  }

  return [
    { label: t("actions.edit"), icon: "create-outline", onPress: editItem },
    {
      label: confirmLabel,
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => void deleteItem().catch(showErrorToast),
    },
  ];
}
