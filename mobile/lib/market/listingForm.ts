import * as z from "zod/mini";

import type { Schemas } from "@/lib/api/types";
import type { DateRange } from "@/lib/format/calendarDate";
import type { Position } from "@/lib/geo/position";
import { toDraftPhotos, type DraftPhoto } from "@/lib/photos/draftPhoto";
import { limits } from "@/lib/validation/limits.gen";
import {
  countrySchema,
  dateRangeSchema,
  createOptionalNumberSchema,
  createPhotosSchema,
  createTextSchema,
} from "@/lib/validation/schemas";

import { getDefaultCurrency, type Currency } from "./currencies";
import { isVehicle, type ListingKind } from "./kinds";
import { formatPrice, parsePrice, validatePrice } from "./price";

type VehicleField = "year" | "mileageKm" | "seatCount" | "berthCount";

export interface ListingFormValues extends Record<VehicleField, string> {
  kind: ListingKind;
  photos: DraftPhoto[];
  title: string;
  description: string;
  condition: Schemas["ListingCondition"];
  price: string;
  currency: Currency;
  availability: DateRange | null;
  country: string | null;
  city: string;
  /** Tells the server which of several towns named `city` is meant. */
  cityPosition: Position | null;
}

/** The request body, without the keys that exist only after the photos' upload. */
export type ListingFields = Omit<Schemas["ListingInput"], "id" | "photoKeys">;

export function createEmptyValues(
  kind: ListingKind,
  homeCountry: string | undefined,
): ListingFormValues {
  return {
    kind,
    photos: [],
    title: "",
    description: "",
    condition: "used",
    price: "",
    currency: getDefaultCurrency(homeCountry),
    availability: null,
    country: homeCountry ?? null,
    city: "",
    cityPosition: null,
    year: "",
    mileageKm: "",
    seatCount: "",
    berthCount: "",
  };
}

export function toFormValues(listing: Schemas["Listing"], locale: string): ListingFormValues {
  const { availableFrom: start, availableTo: end, lat, lon } = listing;
  return {
    kind: listing.kind,
    photos: toDraftPhotos(listing.photoKeys),
    title: listing.title,
    description: listing.description,
    condition: listing.condition,
    price: formatPrice(listing.price, locale),
    currency: listing.currency,
    availability: start && end ? { start, end } : null,
    country: listing.country,
    city: listing.city,
    cityPosition: lat === undefined || lon === undefined ? null : { lat, lon },
    year: String(listing.year ?? ""),
    mileageKm: String(listing.mileageKm ?? ""),
    seatCount: String(listing.seatCount ?? ""),
    berthCount: String(listing.berthCount ?? ""),
  };
}

/** A field that `kind` hides keeps its text in the form, but is neither validated nor sent. */
export function createListingSchema(
  { kind, currency }: ListingFormValues,
  priceCap: number | undefined,
): z.ZodMiniType<ListingFields, ListingFormValues> {
  const fieldLimits = limits.ListingInput;
  const createVehicleSchema = (name: VehicleField): z.ZodMiniType<number | null, string> =>
    isVehicle(kind) ? createOptionalNumberSchema(fieldLimits[name]) : z.transform(() => null);
  const availability: z.ZodMiniType<DateRange | null, DateRange | null> =
    kind === "rental" ? dateRangeSchema : z.transform(() => null);

  const valuesSchema = z.object({
    kind: z.custom<ListingKind>(),
    photos: createPhotosSchema(fieldLimits.photoKeys),
    title: createTextSchema(fieldLimits.title),
    description: createTextSchema(fieldLimits.description),
    condition: z.custom<Schemas["ListingCondition"]>(),
    price: createPriceSchema(currency, priceCap),
    currency: z.custom<Currency>(),
    availability,
    country: countrySchema,
    city: createTextSchema(fieldLimits.city),
    cityPosition: z.custom<Position | null>(),
    year: createVehicleSchema("year"),
    mileageKm: createVehicleSchema("mileageKm"),
    seatCount: createVehicleSchema("seatCount"),
    berthCount: createVehicleSchema("berthCount"),
  });

  return z.pipe(
    valuesSchema,
    z.transform(({ photos: _photos, availability, cityPosition, ...fields }) => ({
      ...fields,
      ...cityPosition,
      condition: kind === "rental" ? "na" : fields.condition,
      availableFrom: availability?.start ?? null,
      availableTo: availability?.end ?? null,
    })),
  );
}

function createPriceSchema(currency: Currency, priceCap?: number): z.ZodMiniType<number, string> {
  const validTextSchema = z.string().check(
    z.superRefine((text, context) => {
      const message = validatePrice(text, currency, priceCap);
      if (message) context.addIssue({ code: "custom", message });
    }),
  );
  return z.pipe(
    validTextSchema,
    z.transform((text) => Number(parsePrice(text, currency))),
  );
}
