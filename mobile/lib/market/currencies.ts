import type { Schemas } from "@/lib/api/types";

export type Currency = Schemas["Currency"];

export const CURRENCIES = [
  "EUR",
  "GBP",
  "CHF",
  "SEK",
  "NOK",
  "DKK",
  "PLN",
  "CZK",
] as const satisfies Currency[];

const CURRENCY_BY_COUNTRY: Partial<Record<string, Currency>> = {
  GB: "GBP",
  GG: "GBP",
  GI: "GBP",
  IM: "GBP",
  JE: "GBP",
  CH: "CHF",
  LI: "CHF",
  SE: "SEK",
  NO: "NOK",
  SJ: "NOK",
  DK: "DKK",
  FO: "DKK",
  PL: "PLN",
  CZ: "CZK",
};

/** Returns EUR without a `country`, and where the market does not support the local currency. */
export function getDefaultCurrency(country: string | null | undefined): Currency {
  return CURRENCY_BY_COUNTRY[country ?? ""] ?? "EUR";
}
