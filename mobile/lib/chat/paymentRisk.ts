// Country, check digits (never 00 or 01, which rules out telephone numbers), an optional alphabetic
// bank code, then the account number. The checksum is ignored: a mistyped IBAN is the same risk.
const IBAN_PATTERN = /\b[a-z]{2} ?(?!0[01])\d{2}(?:[ .-]?[a-z]){0,4}(?:[\s.-]?\d){10}/i;

// A bare host needs a path or a common top-level domain, since "Thanks.See you" has the same shape.
const LINK_PATTERN =
  /https?:\/\/|\bwww\.|[a-z\d]\.[a-z]{2,}\/|[a-z\d]\.(?:com|net|org|info|shop|xyz|eu|de|at|ch|fr|nl|uk|pl|cz|dk)(?![\wÀ-ž])/i;

/** Returns whether a message holds an IBAN or a link, the two ways to ask for payment in advance. */
export function hasPaymentRisk(body: string): boolean {
  return IBAN_PATTERN.test(body) || LINK_PATTERN.test(body);
}
