/** Trims and NFC-normalises text, as the server does before it validates. */
export function normalizeText(text: string): string {
  return text.trim().normalize("NFC");
}

/** Counts code points after normalisation, which is the length that the server's limits apply to. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Removes case and combining accents, for a search on the device. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
