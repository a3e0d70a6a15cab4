import * as z from "zod/mini";

import type { Schemas } from "@/lib/api/types";
import { countCharacters, normalizeText } from "@/lib/format/text";
import type { Position } from "@/lib/geo/position";
import { limits } from "@/lib/validation/limits.gen";
import { createMessage } from "@/lib/validation/messages";
import {
  createChoiceSchema,
  countrySchema,
  dateRangeSchema,
  createSelectionSchema,
  createTextSchema,
  websiteSchema,
} from "@/lib/validation/schemas";

import { EVENT_KINDS } from "./kinds";

const { maxItems, items: keywordLimits } = limits.EventInput.keywords;

/** Splits at commas, semicolons and hash signs, and drops empty and repeated keywords. */
function parseKeywords(text: string): string[] {
  return [...new Set(text.split(/[,;#\n]/).map(normalizeText))].filter(Boolean);
}

const keywordsSchema = z.pipe(z.string(), z.transform(parseKeywords)).check(
  z.maxLength(maxItems, createMessage("events:editor.tooManyKeywords", maxItems)),
  z.refine(
    (keywords) => keywords.every((keyword) => countCharacters(keyword) <= keywordLimits.maxLength),
    createMessage("events:editor.keywordTooLong", keywordLimits.maxLength),
  ),
);

export const eventFormSchema = z.object({
  name: createTextSchema(limits.EventInput.name),
  kind: createChoiceSchema(EVENT_KINDS),
  dates: dateRangeSchema,
  position: createSelectionSchema<Position>(createMessage("events:editor.positionRequired")),
  venue: createTextSchema(limits.EventInput.venue),
  country: countrySchema,
  description: createTextSchema(limits.EventInput.description),
  url: websiteSchema,
  keywords: keywordsSchema,
});

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;

/** The form field of each request property that has another name. */
export const EVENT_FIELD_NAMES = {
  startDate: "dates",
  endDate: "dates",
  lat: "position",
  lon: "position",
} as const;

/** Returns the values of `event`, or empty values for a new event. */
export function toEventFormValues(event: Schemas["Event"] | undefined): EventFormValues {
  return {
    name: event?.name ?? "",
    kind: event?.kind ?? null,
    dates: event ? { start: event.startDate, end: event.endDate } : null,
    position: event ? { lat: event.lat, lon: event.lon } : null,
    venue: event?.venue ?? "",
    country: event?.country ?? null,
    description: event?.description ?? "",
    url: event?.url ?? "",
    keywords: event?.keywords.join(", ") ?? "",
  };
}

export function toEventInput({
  dates,
  position,
  ...fields
}: EventFormOutput): Schemas["EventInput"] {
  return {
    ...fields,
    startDate: dates.start,
    endDate: dates.end,
    lat: position.lat,
    lon: position.lon,
  };
}
