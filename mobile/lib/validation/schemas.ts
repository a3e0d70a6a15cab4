import * as z from "zod/mini";

import type { DateRange } from "@/lib/format/calendarDate";
import { parseDecimal, parseInteger } from "@/lib/format/numbers";
import { countCharacters, normalizeText } from "@/lib/format/text";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";

import { limits } from "./limits.gen";
import { getFieldCodeMessage, getRuleMessage } from "./messages";
import { normalizeWebsite } from "./website";

/** An entry of `limits`. */
interface FieldLimits {
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  isInteger?: boolean;
  minItems?: number;
  maxItems?: number;
}

export function createTextSchema({
  minLength = 0,
  maxLength = Infinity,
}: FieldLimits): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(normalizeText),
    z.refine((text) => minLength === 0 || text !== "", getFieldCodeMessage("required")),
    z.refine((text) => countCharacters(text) >= minLength, getRuleMessage("minLength", minLength)),
    z.refine((text) => countCharacters(text) <= maxLength, getRuleMessage("maxLength", maxLength)),
    z.refine((text) => !text.includes("\0"), getFieldCodeMessage("invalid")),
  );
}

/** Parses the text of a `NumberField`; empty text is null. `rangeMessage` replaces both range errors. */
export function createOptionalNumberSchema(
  { minimum = -Infinity, maximum = Infinity, isInteger = false }: FieldLimits,
  rangeMessage?: string,
): z.ZodMiniType<number | null, string> {
  const parseNumber = isInteger ? parseInteger : parseDecimal;
  const validTextSchema = z.string().check(
    z.refine(
      (text) => text.trim() === "" || parseNumber(text) !== null,
      getRuleMessage(isInteger ? "integer" : "decimal"),
    ),
    z.refine(
      (text) => (parseNumber(text) ?? minimum) >= minimum,
      rangeMessage ?? getRuleMessage("minimum", minimum),
    ),
    z.refine(
      (text) => (parseNumber(text) ?? maximum) <= maximum,
      rangeMessage ?? getRuleMessage("maximum", maximum),
    ),
  );
  return z.pipe(validTextSchema, z.transform(parseNumber));
}

/** A required value that is null until the member selects it. */
export function createSelectionSchema<Value>(
  message = getRuleMessage("choice"),
): z.ZodMiniType<Value, Value | null> {
  return z.pipe(
    z.custom<Value | null>(),
    z.custom<Value>((value) => value !== null && value !== undefined && value !== "", message),
  );
}

/** A required choice of `values`, null until the member chooses. */
export function createChoiceSchema<Value extends string>(
  values: readonly Value[],
): z.ZodMiniType<Value, Value | null> {
  return createSelectionSchema<Value>().check(
    z.refine((value) => values.includes(value), getRuleMessage("choice")),
  );
}

export const countrySchema = createSelectionSchema<string>();

export const dateRangeSchema = createSelectionSchema<DateRange>(getRuleMessage("dates")).check(
  z.refine(({ start, end }) => end >= start, getFieldCodeMessage("before_start")),
);

/** Empty text is null. */
export const websiteSchema = z.pipe(
  createTextSchema(limits.EventInput.url).check(
    z.refine((text) => text === "" || normalizeWebsite(text) !== null, getRuleMessage("website")),
  ),
  z.transform(normalizeWebsite),
);

export function createPhotosSchema({
  minItems = 0,
  maxItems = Infinity,
}: FieldLimits): z.ZodMiniType<DraftPhoto[], DraftPhoto[]> {
  return z
    .array(z.custom<DraftPhoto>())
    .check(
      z.minLength(minItems, getRuleMessage("minPhotos", minItems)),
      z.maxLength(maxItems, getRuleMessage("maxPhotos", maxItems)),
    );
}
