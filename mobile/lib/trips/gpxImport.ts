import { EntityDecoder } from "@nodable/entities";
import { XMLParser } from "fast-xml-parser";

import { toSingleLine } from "@/lib/format/text";
import type { Position } from "@/lib/geo/position";
import type { PickedDocument } from "@/lib/services";

import { simplifyToCount } from "./simplify";
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from "./trip";

export const MAX_GPX_MEGABYTES = 20;

const CLOSING_ROOT_TAG = /<\/([\w.-]+:)?gpx\s*>|<([\w.-]+:)?gpx\b[^<>]*\/>/;
const REPLACEMENT_CHARACTER = "\uFFFD";

export type GpxImportErrorCode =
  "tooLarge" | "notGpx" | "truncated" | "invalidCoordinates" | "tooFewPoints";

export class GpxImportError extends Error {
  override readonly name = "GpxImportError";

  constructor(readonly code: GpxImportErrorCode) {
    super(`GPX import failed with code ${code}`);
  }
}

export interface GpxPoint extends Position {
  name?: string;
}

export interface GpxTrip extends GpxImportReport {
  name: string;
  points: GpxPoint[];
}

export interface GpxImportReport {
  /** Exceeds `MAX_STOP_COUNT` if the points were reduced. */
  sourcePointCount: number;
  /** The file is not UTF-8, and a name has lost letters as a result. */
  hasUndecodedText: boolean;
}

/** An element without attributes and children is parsed as its text. */
type XmlNode = string | { [childName: string]: XmlNode[] | string | undefined };

/** Reads a GPX 1.0 or 1.1 file as a trip. Rejects with a `GpxImportError` if it holds none. */
export async function readGpxDocument(document: PickedDocument): Promise<GpxTrip> {
  if (document.byteCount > MAX_GPX_MEGABYTES * 1024 * 1024) throw new GpxImportError("tooLarge");
  const root = parseRoot(await document.readText());

  for (const path of [["rte", "rtept"], ["wpt"], ["trk", "trkseg", "trkpt"]]) {
    const sourcePoints = mergeRepeatedPoints(selectNodes(root, path).map(readPoint));
    if (sourcePoints.length < MIN_STOP_COUNT) continue;

    const points = simplifyToCount(sourcePoints, MAX_STOP_COUNT);
    const name = readTripName(root) ?? (document.name.replace(/\.gpx$/i, "").trim() || "GPX");
    const names = [name, ...points.map((point) => point.name)];
    const hasUndecodedText = names.some((text) => text?.includes(REPLACEMENT_CHARACTER));
    return { name, points, sourcePointCount: sourcePoints.length, hasUndecodedText };
  }
  throw new GpxImportError("tooFewPoints");
}

function parseRoot(xml: string): XmlNode {
  const parser = new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    // A name such as "007" is text.
    parseTagValue: false,
    // The parser's own decoder skips numeric character references.
    entityDecoder: new EntityDecoder(),
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  let root: XmlNode | undefined;
  try {
    [root] = selectNodes(parser.parse(xml) as XmlNode, ["gpx"]);
  } catch {
    throw new GpxImportError(xml.includes("<gpx") ? "truncated" : "notGpx");
  }
  if (root === undefined) throw new GpxImportError("notGpx");
  // The parser accepts unclosed elements, so it would read half a download as a shorter trip.
  if (!CLOSING_ROOT_TAG.test(xml)) throw new GpxImportError("truncated");
  return root;
}

function readTripName(root: XmlNode): string | undefined {
  // GPX 1.0 has its name directly below the root.
  const paths = [["metadata", "name"], ["name"], ["rte", "name"], ["trk", "name"]];
  return paths.map((path) => readText(root, path)).find((name) => name !== undefined);
}

function readPoint(node: XmlNode): GpxPoint {
  return {
    lat: readCoordinate(node, "@_lat", 90),
    lon: readCoordinate(node, "@_lon", 180),
    name: readText(node, ["name"]),
  };
}

function readCoordinate(node: XmlNode, attribute: string, maxDegrees: number): number {
  const text = typeof node === "string" ? undefined : node[attribute];
  // Some exporters format numbers in the user's locale.
  const degrees = typeof text === "string" && text ? Number(text.replace(",", ".")) : NaN;
  if (!(Math.abs(degrees) <= maxDegrees)) throw new GpxImportError("invalidCoordinates");
  return degrees;
}

/** Each stage of a tour repeats the previous stage's last point, and a parked logger its position. */
function mergeRepeatedPoints(points: GpxPoint[]): GpxPoint[] {
  return points.filter(({ lat, lon, name }, index) => {
    const previous = points[index - 1];
    return (
      lat !== previous?.lat || lon !== previous.lon || (name ?? previous.name) !== previous.name
    );
  });
}

function selectNodes(parent: XmlNode, path: string[]): XmlNode[] {
  return path.reduce<XmlNode[]>(
    (nodes, name) => nodes.flatMap((node) => (typeof node === "string" ? [] : (node[name] ?? []))),
    [parent],
  );
}

function readText(parent: XmlNode, path: string[]): string | undefined {
  const [node] = selectNodes(parent, path);
  const text = typeof node === "object" ? node["#text"] : node;
  return (typeof text === "string" && toSingleLine(text)) || undefined;
}
