import { useCallback } from "react";

import { OverlayContext, type Overlays } from "@/contexts/OverlayContext";
import { useRequiredContext } from "@/contexts/useRequiredContext";

import { useErrorText } from "./useErrorText";

function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, "OverlayContext");
}

export function useConfirm(): Overlays["confirm"] {
  return useOverlays().confirm;
}

export function useActionSheet(): Overlays["showActionSheet"] {
  return useOverlays().showActionSheet;
}

export function useToast(): Overlays["showToast"] {
  return useOverlays().showToast;
}

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorText = useErrorText();
  return useCallback(
    (error) => showToast({ message: getErrorText(error), tone: "danger" }),
    [showToast, getErrorText],
  );
}
