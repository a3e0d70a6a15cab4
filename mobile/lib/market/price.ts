import { getNumberFormatter } from "@/lib/format/intl";
import { limits } from "@/lib/validation/limits.gen";
import { getFieldCodeMessage } from "@/lib/validation/messages";

import type { Currency } from "./currencies";

const MINOR_UNITS_PER_MAJOR = 100;

const CURRENCY_SIGNS: Record<Currency, RegExp> = {
  EUR: /€|eur(?:os?)?/i,
  GBP: /£|gbp/i,
  CHF: /chf|s?fr\.?/i,
  SEK: /sek|kr\.?/i,
  NOK: /nok|kr\.?/i,
  DKK: /dkk|kr\.?/i,
  PLN: /pln|z[łl]/i,
  CZK: /czk|k[čc]/i,
};

/** Stands for zero cents, as in `18.500,-`, `18'500.–` and the Swedish `18 500:-`. */
const ZERO_CENTS_PATTERN = /[.,:][-–—]{1,2}$/;
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/**
 * Parses a price in any European notation into minor units. A separator groups thousands before
 * three digits and starts the cents before fewer. Returns `null` for ambiguous text, and for the
 * sign of another currency than `currency`.
 */
export function parsePrice(text: string, currency: Currency): number | null {
  const amount = text
    .replace(CURRENCY_SIGNS[currency], " ")
    .replace(/[\s'’‘`´]+/g, " ")
    .trim()
    .replace(ZERO_CENTS_PATTERN, "");
  const [, major, groupSeparator, decimalSeparator, cents = ""] = AMOUNT_PATTERN.exec(amount) ?? [];
  if (!major || (decimalSeparator && decimalSeparator === groupSeparator)) return null;
  return Number(major.replace(/\D/g, "") + cents.padEnd(2, "0"));
}

/** Returns the translation key of the error in `text`, if it has one. */
export function validatePrice(
  text: string,
  currency: Currency,
  priceCap = Infinity,
): string | undefined {
  if (text.trim() === "") return getFieldCodeMessage("required");
  const price = parsePrice(text, currency);
  if (price === null) return "market:errors.priceFormat";
  if (price > priceCap) return "market:errors.priceCap";
  return price > limits.ListingInput.price.maximum ? "market:errors.priceTooHigh" : undefined;
}

/** Formats minor units, with cents only if there are any. Without `currency` it omits the sign. */
export function formatPrice(price: number, locale: string, currency?: Currency): string {
  const fractionDigitCount = price % MINOR_UNITS_PER_MAJOR === 0 ? 0 : 2;
  return getNumberFormatter(locale, {
    ...(currency && { style: "currency", currency }),
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(price / MINOR_UNITS_PER_MAJOR);
}
