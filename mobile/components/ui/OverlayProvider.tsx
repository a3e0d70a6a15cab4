import { useCallback, useMemo, useState, type PropsWithChildren, type ReactElement } from "react";

import {
  OverlayContext,
  type ActionSheetOptions,
  type ConfirmOptions,
  type Overlays,
  type ToastOptions,
} from "@/contexts/OverlayContext";

import { ActionSheet } from "./ActionSheet";
import { Dialog } from "./Dialog";
import { PortalHost } from "./Portal";
import { Toast } from "./Toast";

interface Confirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the sheets, dialogs and toasts. A sheet's content sees only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [confirmationQueue, setConfirmationQueue] = useState<Confirmation[]>([]);
  const [actionSheet, setActionSheet] = useState<ActionSheetOptions | null>(null);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const overlays = useMemo<Overlays>(
    () => ({
      confirm: (options) =>
        new Promise((resolve) => setConfirmationQueue((queue) => [...queue, { options, resolve }])),
      showActionSheet: setActionSheet,
      showToast: setToast,
    }),
    [],
  );
  const confirmation = confirmationQueue.at(0);

  function resolveConfirmation(isConfirmed: boolean): void {
    setConfirmationQueue((queue) => queue.filter((entry) => entry !== confirmation));
    confirmation?.resolve(isConfirmed);
  }

  return (
    <OverlayContext value={overlays}>
      <PortalHost>
        {children}
        <ActionSheet options={actionSheet} onClose={() => setActionSheet(null)} />
        {confirmation && <Dialog {...confirmation.options} onResolve={resolveConfirmation} />}
      </PortalHost>
      {toast && <Toast options={toast} onHide={hideToast} />}
    </OverlayContext>
  );
}
