import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "@/contexts/LocaleContext";
import { createFormatter, type Formatter } from "@/lib/format/formatter";

export function useFormat(): Formatter {
  const { t } = useTranslation("common");
  const { locale } = useLocale();
  return useMemo(() => createFormatter(locale, t), [locale, t]);
}
