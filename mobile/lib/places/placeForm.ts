import * as z from "zod/mini";

import type { Schemas } from "@/lib/api/types";
import type { Position } from "@/lib/geo/position";
import { toDraftPhotos } from "@/lib/photos/draftPhoto";
import { limits } from "@/lib/validation/limits.gen";
import {
  createChoiceSchema,
  createOptionalNumberSchema,
  createPhotosSchema,
  createSelectionSchema,
  createTextSchema,
  websiteSchema,
} from "@/lib/validation/schemas";

import { AMENITIES, type Place, PLACE_TYPES } from "./types";

const placeLimits = limits.PlaceInput;

export const placeFormSchema = z.object({
  position: createSelectionSchema<Position>("places:editor.positionRequired"),
  name: createTextSchema(placeLimits.name),
  type: createChoiceSchema(PLACE_TYPES),
  description: createTextSchema(placeLimits.description),
  photos: createPhotosSchema(placeLimits.photoKeys),
  amenities: z.array(z.enum(AMENITIES)),
  isOvernightAllowed: z.nullable(z.boolean()),
  isFree: z.nullable(z.boolean()),
  priceText: createTextSchema(placeLimits.priceText),
  maxStayHours: createOptionalNumberSchema(placeLimits.maxStayHours),
  url: websiteSchema,
  maxHeightM: createOptionalNumberSchema(placeLimits.maxHeightM, "places:editor.metres"),
  maxWidthM: createOptionalNumberSchema(placeLimits.maxWidthM, "places:editor.metres"),
  maxLengthM: createOptionalNumberSchema(placeLimits.maxLengthM, "places:editor.metres"),
  maxWeightT: createOptionalNumberSchema(placeLimits.maxWeightT, "places:editor.tonnes"),
});

export type PlaceFormValues = z.input<typeof placeFormSchema>;
export type PlaceFormOutput = z.output<typeof placeFormSchema>;

/** Returns the values of `place`, or empty values for a new one. Null and "" mean unknown. */
export function toPlaceFormValues(place: Place | undefined): PlaceFormValues {
  return {
    position: place ? { lat: place.lat, lon: place.lon } : null,
    name: place?.name ?? "",
    type: place?.type ?? null,
    description: place?.description ?? "",
    photos: toDraftPhotos(place?.photoKeys ?? []),
    amenities: place?.amenities ?? [],
    isOvernightAllowed: place?.isOvernightAllowed ?? null,
    isFree: place?.isFree ?? null,
    priceText: place?.priceText ?? "",
    maxStayHours: String(place?.maxStayHours ?? ""),
    url: place?.url ?? "",
    maxHeightM: String(place?.maxHeightM ?? ""),
    maxWidthM: String(place?.maxWidthM ?? ""),
    maxLengthM: String(place?.maxLengthM ?? ""),
    maxWeightT: String(place?.maxWeightT ?? ""),
  };
}

export function toPlaceInput(
  { position, photos, ...fields }: PlaceFormOutput,
  photoKeys: string[],
): Schemas["PlaceInput"] {
  const priceText = fields.isFree || fields.priceText === "" ? null : fields.priceText;
  const amenities = AMENITIES.filter((amenity) => fields.amenities.includes(amenity));
  return { ...fields, ...position, amenities, priceText, photoKeys };
}
