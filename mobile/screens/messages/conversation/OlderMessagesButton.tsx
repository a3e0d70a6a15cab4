import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { DetailBody } from "@/components/ui/DetailScrollView";
import { Notice } from "@/components/ui/Notice";
import { useErrorText } from "@/hooks/useErrorText";

interface OlderMessagesButtonProps {
  isLoading: boolean;
  error: Error | null;
  onPress: () => void;
}

export function OlderMessagesButton({
  error,
  ...buttonProps
}: OlderMessagesButtonProps): ReactElement {
  const { t } = useTranslation("messages");
  const getErrorText = useErrorText();
  return (
    <DetailBody>
      {error && <Notice tone="danger" message={getErrorText(error)} />}
      <Button {...buttonProps} variant="ghost" size="small" label={t("loadOlder")} />
    </DetailBody>
  );
}
