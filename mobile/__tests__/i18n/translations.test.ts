import { LANGUAGES, type Language } from "@/lib/i18n/languages";
import { loadTranslations } from "@/locales";

import "intl-pluralrules";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function loadTexts(language: Language) {
  return new Map(flattenTexts(loadTranslations(language)));
}

function listBaseKeys(texts: Map<string, string>) {
  return [...new Set([...texts.keys()].map((key) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{\w+/g))].sort().join();
}

const englishTexts = loadTexts("en");

describe.each(LANGUAGES)("translations in %s", (language) => {
  const texts = loadTexts(language);

  test("have the same keys as English", () => {
    expect(listBaseKeys(texts)).toEqual(listBaseKeys(englishTexts));
  });

  test("have every plural form of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()]
      .filter((key) => key.endsWith("_one"))
      .flatMap((key) => pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  test("have the same placeholders as English", () => {
    // A singular may spell out its count.
    const mismatches = [...englishTexts]
      .filter(([key]) => texts.has(key) && !key.endsWith("_one"))
      .filter(([key, text]) => listPlaceholders(text) !== listPlaceholders(texts.get(key)!));

    expect(mismatches).toEqual([]);
  });

  test("have no empty text", () => {
    expect([...texts].filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
