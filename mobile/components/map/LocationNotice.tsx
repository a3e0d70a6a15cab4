import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/contexts/ServicesContext";
import type { LocationFailure } from "@/hooks/useDevicePosition";

/** Explains why the device's position is unavailable. */
export function LocationNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation("places");
  const { links } = useServices();
  return (
    <Notice
      tone="warning"
      icon="locate-outline"
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`)}
      action={
        failure === "denied"
          ? { label: t("location.denied.action"), onPress: links.openSettings }
          : undefined
      }
    />
  );
}
