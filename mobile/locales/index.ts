/* eslint-disable @typescript-eslint/no-require-imports -- require evaluates a language on first use */
import type { Language } from "@/lib/i18n/languages";

import type english from "./en";

export type Translations = typeof english;

const LOADERS: Record<Language, () => { default: Translations }> = {
  en: () => require("./en"),
  de: () => require("./de"),
  fr: () => require("./fr"),
  nl: () => require("./nl"),
};

export function loadTranslations(language: Language): Translations {
  return LOADERS[language]().default;
}
