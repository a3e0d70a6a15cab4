import { createTranslator } from "@/lib/i18n/translator";

test("a translator loads only its own language", () => {
  expect(Object.keys(createTranslator("de").store.data)).toEqual(["de"]);
});

test("plural rules work on an engine without Intl.PluralRules", () => {
  const { t } = createTranslator("fr");

  expect(t("profile:counters.listingCount", { count: 0 })).toBe("Annonce");
  expect(t("profile:counters.listingCount", { count: 2 })).toBe("Annonces");
});
