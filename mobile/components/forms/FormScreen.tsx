import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SuspendedNotice } from "@/components/ui/SuspendedNotice";
import { useAccount } from "@/hooks/useAccount";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";

import { FormScrollView } from "./FormScrollView";

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: () => unknown;
  isSubmitting?: boolean;
  /** The error of the last submit. */
  error?: unknown;
  /** Points to the fields' errors, which can be scrolled out of view. */
  hasFieldErrors?: boolean;
  isOfflineAllowed?: boolean;
  /** A suspended member may submit the form. */
  isPrivateWrite?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A form with a docked submit button, and above it the reason that a submit fails. */
export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isSubmitting,
  error,
  hasFieldErrors = false,
  isOfflineAllowed = false,
  isPrivateWrite = false,
  headerActions,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation("errors");
  const getErrorText = useErrorText();
  const bottomInset = useBottomInset();
  const [barHeight, setBarHeight] = useState(bottomInset);
  const isBlockedOffline = !useIsOnline() && !isOfflineAllowed;
  const isSuspended = useAccount()?.status === "suspended" && !isPrivateWrite;

  function renderNotice(): ReactNode {
    if (isSuspended) return <SuspendedNotice />;
    if (hasFieldErrors) return <Notice tone="danger" message={t("checkFields")} />;
    return error ? <Notice tone="danger" message={getErrorText(error)} /> : null;
  }

  return (
    <Screen>
      <ScreenHeader isModal title={title} actions={headerActions} />
      <FormScrollView keyboardBarHeight={barHeight - bottomInset}>{children}</FormScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <ActionBar notice={renderNotice()}>
          <Button
            isExpanded
            label={submitLabel}
            isLoading={isSubmitting}
            disabled={isBlockedOffline || isSuspended}
            onPress={onSubmit}
          />
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
