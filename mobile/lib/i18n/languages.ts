import type { Schemas } from "@/lib/api/types";

export type Language = Schemas["Language"];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  nl: "Nederlands",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const DEFAULT_LOCALES: Record<Language, string> = {
  en: "en-GB",
  de: "de-DE",
  fr: "fr-FR",
  nl: "nl-NL",
};

export interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag for dates and numbers: the device's regional variant of `language`. */
  locale: string;
}

export function resolveLocale(
  preference: Language | "system",
  deviceLocales: string[],
): ResolvedLocale {
  const language =
    preference === "system" ? (deviceLocales.map(findLanguage).find(Boolean) ?? "en") : preference;
  const deviceLocale = deviceLocales.find((locale) => findLanguage(locale) === language);
  return { language, locale: deviceLocale ?? DEFAULT_LOCALES[language] };
}

function findLanguage(locale: string): Language | undefined {
  return LANGUAGES.find((language) => language === locale.split("-")[0]);
}
