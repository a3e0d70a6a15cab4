import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormat } from "@/hooks/useFormat";
import type { GpxImportReport } from "@/lib/trips/gpxImport";
import { MAX_STOP_COUNT } from "@/lib/trips/trip";

interface ImportNoticeProps {
  report: GpxImportReport;
  onDismiss: () => void;
}

/** Says what a GPX import left out, if anything. */
export function ImportNotice({ report, onDismiss }: ImportNoticeProps): ReactElement | null {
  const { t } = useTranslation(["trips", "sync"]);
  const { formatNumber } = useFormat();
  const sentences = [
    report.sourcePointCount > MAX_STOP_COUNT &&
      t("import.reduced", {
        pointCount: formatNumber(report.sourcePointCount),
        limit: MAX_STOP_COUNT,
      }),
    report.hasUndecodedText && t("import.undecodedText"),
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  return (
    <Notice
      message={sentences.join(" ")}
      action={{ label: t("sync:acknowledge"), onPress: onDismiss }}
    />
  );
}
