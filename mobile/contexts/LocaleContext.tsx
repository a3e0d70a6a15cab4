import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { I18nextProvider } from "react-i18next";

import { useSetting } from "@/hooks/useSetting";
import { resolveLocale, type ResolvedLocale } from "@/lib/i18n/languages";
import { createTranslator } from "@/lib/i18n/translator";

import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const LocaleContext = createContext<ResolvedLocale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { language, locale } = resolveLocale(useSetting("language"), useDeviceLocales());
  const resolvedLocale = useMemo(() => ({ language, locale }), [language, locale]);
  const [translator] = useState(() => createTranslator(language));

  useEffect(() => {
    if (translator.language !== language) void translator.changeLanguage(language);
  }, [translator, language]);

  return (
    <LocaleContext value={resolvedLocale}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): ResolvedLocale {
  return useRequiredContext(LocaleContext, "LocaleContext");
}

/** Android keeps the app running while the user changes the system language. */
function useDeviceLocales(): string[] {
  const { appState, getDeviceLocales } = useServices();
  const [deviceLocales, setDeviceLocales] = useState(getDeviceLocales);
  useEffect(
    () => appState.subscribe(() => setDeviceLocales(getDeviceLocales())),
    [appState, getDeviceLocales],
  );
  return deviceLocales;
}
