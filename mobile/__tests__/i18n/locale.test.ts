import { resolveLocale } from "@/lib/i18n/languages";
import { createTranslator } from "@/lib/i18n/translator";

test.each([
  { preference: "system", device: ["de-CH", "en-US"], language: "de", locale: "de-CH" },
  { preference: "system", device: ["sv-SE", "nl-BE"], language: "nl", locale: "nl-BE" },
  { preference: "system", device: ["pl-PL"], language: "en", locale: "en-GB" },
  { preference: "fr", device: ["de-DE"], language: "fr", locale: "fr-FR" },
] as const)(
  "$preference on a device with $device is $locale",
  ({ preference, device, ...expected }) => {
    expect(resolveLocale(preference, [...device])).toEqual(expected);
  },
);

test("a translator loads only its own language", () => {
  expect(Object.keys(createTranslator("de").store.data)).toEqual(["de"]);
});

test("plural rules work on an engine without Intl.PluralRules", () => {
  const { t } = createTranslator("fr");

  expect(t("profile:counters.listingCount", { count: 0 })).toBe("Annonce");
  expect(t("profile:counters.listingCount", { count: 2 })).toBe("Annonces");
});
