import { resolveLocale } from "@/lib/i18n/languages";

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
