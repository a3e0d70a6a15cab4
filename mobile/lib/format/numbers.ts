const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const INTEGER_PATTERN = /^-?(\d+|[1-9]\d{0,2}([.,'’\s]\d{3})+)$/;

/** Parses a number with a decimal comma or point, such as `2,85`. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : null;
}

/** Parses a whole number with any European digit grouping, such as `185.000`. Returns null for other text. */
export function parseInteger(text: string): number | null {
  const trimmedText = text.trim();
  return INTEGER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(/[^\d-]/g, "")) : null;
}
