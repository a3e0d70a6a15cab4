/** The characters that NFD does not decompose, with what is typed for them. */
// prettier-ignore
const FOLDED_CHARACTERS: Record<string, string> = {
  ł: "l", ø: "o", ß: "ss", æ: "ae", œ: "oe", đ: "d", ð: "d", þ: "th", ħ: "h", ı: "i", "’": "'",
};

/**
 * Unlike `String.trim`, the server also trims U+0085 and U+200B. Without the lookbehind, a run of
 * whitespace inside the text takes quadratic time.
 */
const SURROUNDING_WHITESPACE = /^[\s\u0085\u200b]+|(?<![\s\u0085\u200b])[\s\u0085\u200b]+$/g;

/** Trims and NFC-normalises text, as the server does before it validates. */
export function normalizeText(text: string): string {
  return text.replace(SURROUNDING_WHITESPACE, "").normalize("NFC");
}

/** Normalises text with one space in place of each run of whitespace and control characters. */
export function toSingleLine(text: string): string {
  return normalizeText(text.replace(/[\s\p{Cc}]+/gu, " "));
}

/** Counts code points after normalisation, which is the length that the server's limits apply to. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Removes case and accents, for a search on the device. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => FOLDED_CHARACTERS[character] ?? character);
}
