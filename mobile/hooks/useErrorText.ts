import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { getErrorText } from "@/lib/format/errorText";

export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation("errors");
  return useCallback((error) => getErrorText(error, t), [t]);
}
