import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ConfirmOptions, SheetAction } from "@/contexts/OverlayContext";
import type { Schemas } from "@/lib/api/types";

import { useMemberAction } from "./useMemberAction";
import { useConfirm, useErrorToast } from "./useOverlays";

interface ContentActionOptions {
  targetType: Schemas["TargetType"];
  targetId: string;
  onEdit: () => void;
  /** `confirmLabel` defaults to Delete, and is also the label of the action. */
  deleteDialog: Pick<ConfirmOptions, "title" | "message"> & { confirmLabel?: string };
  /** Runs after the confirmation. A rejection is shown as a toast. */
  onDelete: () => Promise<void>;
}

/** Returns the Edit, Delete and Report rows of an item's action sheet. */
export function useContentActions({
  targetType,
  targetId,
  onEdit,
  deleteDialog,
  onDelete,
}: ContentActionOptions): Record<"editAction" | "deleteAction" | "reportAction", SheetAction> {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const editItem = useMemberAction(onEdit);
  const reportItem = useMemberAction(() => navigation.navigate("Report", { targetType, targetId }));
  const confirmLabel = deleteDialog.confirmLabel ?? t("actions.delete");

  async function deleteItem(): Promise<void> {
    if (await confirm({ ...deleteDialog, confirmLabel, isDestructive: true })) await onDelete();
  }

  return {
    editAction: { label: t("actions.edit"), icon: "create-outline", onPress: editItem },
    deleteAction: {
      label: confirmLabel,
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => void deleteItem().catch(showErrorToast),
    },
    reportAction: { label: t("actions.report"), icon: "flag-outline", onPress: reportItem },
  };
}
