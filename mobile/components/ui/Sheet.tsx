import { useLayoutEffect, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Portal } from "./Portal";
import { SheetContent, type SheetContentProps } from "./SheetContent";
import { SheetFrame } from "./SheetFrame";

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
}

/** A modal bottom sheet. Its content is mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  // Runs before the content mounts, so an input of the sheet can still take the focus.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Portal>
      <SheetFrame onClose={props.onClose}>
        <SheetContent {...props} />
      </SheetFrame>
    </Portal>
  );
}
