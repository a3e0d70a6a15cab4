import type { Schemas } from "@/lib/api/types";
import { normalizeText, toSingleLine } from "@/lib/format/text";
import { limits } from "@/lib/validation/limits.gen";

export const MIN_STOP_COUNT = limits.TripInput.stops.minItems;
export const MAX_STOP_COUNT = limits.TripInput.stops.maxItems;
export const MAX_TRIP_NAME_LENGTH = limits.TripInput.name.maxLength;

export type Route = Schemas["Route"];

/** A stop whose order is its index in `Trip.stops`. */
export type Stop = Omit<Schemas["Stop"], "order">;

/** A trip as the device holds it. With fewer than `MIN_STOP_COUNT` stops it is a draft. */
export interface Trip {
  id: string;
  name: string;
  stops: Stop[];
  /** Present only if it was computed for exactly these stops. */
  route?: Route;
  updatedAt: string;
}

/** A trip at a version that the server has confirmed. */
export interface VersionedTrip {
  version: number;
  trip: Trip;
}

export function toVersionedTrip(response: Schemas["Trip"]): VersionedTrip {
  const { id, name, version, updatedAt, distanceM, durationS, geometry, legs } = response;
  const stops = response.stops.map(toStop);
  const route =
    distanceM !== undefined && durationS !== undefined && geometry && legs
      ? { distanceM, durationS, geometry, legs, isEstimate: response.isEstimate ?? false }
      : undefined;
  return { version, trip: { id, name, stops, route, updatedAt } };
}

export function toTripInput(trip: Trip, version: number, mutationId: string): Schemas["TripInput"] {
  const stops = trip.stops.map((stop, order) => ({ ...stop, order }));
  return { name: trip.name, stops, version, mutationId, ...trip.route };
}

/** Copies only the properties of a stop, with a label that the server accepts. */
export function toStop({ label, lat, lon, refType, refId }: Stop): Stop {
  return { label: truncateToLine(label, limits.Stop.label.maxLength), lat, lon, refType, refId };
}

/** Identifies what the member has entered: the name and the stops, but not the derived route. */
export function getTripFingerprint({ name, stops }: Trip): string {
  return JSON.stringify([name, stops.map(({ label, lat, lon }) => [label, lat, lon])]);
}

/** Appends `suffix`, shortening `name` where the result would exceed the name limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  return `${truncateToLine(name, MAX_TRIP_NAME_LENGTH - suffix.length - 1)} ${suffix}`;
}

/** Returns `text` on one line, in NFC as the server stores it, with at most `maxLength` code points. */
export function truncateToLine(text: string, maxLength: number): string {
  return normalizeText([...toSingleLine(text)].slice(0, maxLength).join(""));
}
