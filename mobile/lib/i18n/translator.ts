// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance, type BackendModule, type i18n } from "i18next";

import { loadTranslations, type Translations } from "@/locales";

import type { Language } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Translations;
  }
}

const bundledTranslationBackend: BackendModule = {
  type: "backend",
  init: () => {},
  read: (language, namespace, callback) =>
    callback(null, loadTranslations(language as Language)[namespace as keyof Translations]),
};

/** Returns an i18next instance that is ready synchronously. */
export function createTranslator(language: Language): i18n {
  const translator = createInstance().use(bundledTranslationBackend);
  void translator.init({
    lng: language,
    // A test keeps every language complete, so no second language is loaded.
    fallbackLng: false,
    ns: Object.keys(loadTranslations(language)),
    defaultNS: "common",
    initAsync: false,
    // React Native renders text as text; HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return translator;
}
