import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SheetAction } from "@/contexts/OverlayContext";
import { useActionSheet } from "@/hooks/useOverlays";

import { IconButton } from "./IconButton";

interface MenuButtonProps {
  actions: SheetAction[];
  /** The button's accessibility label and the sheet's title. */
  label?: string;
}

export function MenuButton({ actions, label }: MenuButtonProps): ReactElement | null {
  const { t } = useTranslation("common");
  const showActionSheet = useActionSheet();
  if (actions.length === 0) return null;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={label ?? t("actions.more")}
      onPress={() => showActionSheet({ title: label, actions })}
    />
  );
}
