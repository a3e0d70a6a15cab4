import XMLBuilder from "fast-xml-builder";

import { toFileBaseName } from "@/lib/format/fileName";

import type { Trip } from "./trip";

export const GPX_MIME_TYPE = "application/gpx+xml";

const COORDINATE_DECIMALS = 7;
/** The GPX schema excludes a longitude of exactly 180. */
const MAX_LONGITUDE = 179.9999999;
/** Everything outside the `Char` production of XML 1.0. */
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Serialises a trip as GPX 1.1, with one `rtept` per stop. */
export function serializeGpx({ name, stops }: Pick<Trip, "name" | "stops">): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Vanfolk",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      rte: {
        name: removeIllegalCharacters(name),
        rtept: stops.map(({ label, lat, lon }) => ({
          "@_lat": lat.toFixed(COORDINATE_DECIMALS),
          "@_lon": Math.min(lon, MAX_LONGITUDE).toFixed(COORDINATE_DECIMALS),
          name: removeIllegalCharacters(label),
        })),
      },
    },
  });
}

/** Returns the trip's name plus ".gpx", without characters that a path or a file URL reserves. */
export function getGpxFileName(tripName: string): string {
  return `${toFileBaseName(tripName, "trip")}.gpx`;
}

function removeIllegalCharacters(text: string): string {
  return text.replace(ILLEGAL_XML_CHARACTERS, "");
}
