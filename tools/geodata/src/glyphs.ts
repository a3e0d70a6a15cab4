import { readFileSync } from "node:fs";
import { promisify } from "node:util";

import { zipSync, type Zippable } from "fflate";
import fontnik from "fontnik";

const FONT_FILES = {
  "NotoSans-Regular": "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf",
  "NotoSans-Bold": "@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf",
};
const RANGE_SIZE = 256;
const CODE_POINT_COUNT = 65_536;
/** A fixed timestamp makes the archive reproducible. */
const MODIFICATION_TIME = new Date(2000, 0, 1);

const renderRange = promisify(fontnik.range);

/**
 * Returns a ZIP archive of `<fontstack>/<start>-<end>.pbf` entries. Empty ranges are
 * included, because MapLibre Native drops a whole tile when one of its ranges is missing.
 */
export async function buildGlyphArchive(): Promise<Uint8Array> {
  const entries: Zippable = {};
  for (const [fontStack, fontFile] of Object.entries(FONT_FILES)) {
    const font = readFileSync(new URL(import.meta.resolve(fontFile)));
    for (let start = 0; start < CODE_POINT_COUNT; start += RANGE_SIZE) {
      const end = start + RANGE_SIZE - 1;
      entries[`${fontStack}/${start}-${end}.pbf`] = await renderRange({ font, start, end });
    }
  }
  return zipSync(entries, { level: 9, mtime: MODIFICATION_TIME });
}
