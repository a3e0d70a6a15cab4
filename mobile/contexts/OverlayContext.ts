import { createContext } from "react";

import type { IconName } from "@/components/ui/Icon";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface SheetAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Marks the current one of several options. */
  isSelected?: boolean;
  onPress: () => void;
}

export interface ActionSheetOptions {
  title?: string;
  actions: SheetAction[];
  /** Called if the sheet closes without a chosen action. */
  onCancel?: () => void;
}

export interface ToastOptions {
  message: string;
  tone?: "danger";
  onUndo?: () => void;
}

export interface Overlays {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showActionSheet: (options: ActionSheetOptions) => void;
  showToast: (options: ToastOptions) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);
