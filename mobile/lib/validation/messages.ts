import type { Schemas } from "@/lib/api/types";

const COUNT_SEPARATOR = "|";

type RuleName =
  | "choice"
  | "dates"
  | "decimal"
  | "integer"
  | "website"
  | "minLength"
  | "maxLength"
  | "minimum"
  | "maximum"
  | "minPhotos"
  | "maxPhotos";

/** A field error's message is a translation key, so that it is translated when it is rendered. */
export function createMessage(key: string, count?: number): string {
  return count === undefined ? key : `${key}${COUNT_SEPARATOR}${count}`;
}

export function parseMessage(message: string): { key: string; count: number | undefined } {
  const [key, count] = message.split(COUNT_SEPARATOR);
  return { key, count: count ? Number(count) : undefined };
}

export function getRuleMessage(rule: RuleName, count?: number): string {
  return createMessage(`errors:rules.${rule}`, count);
}

export function getFieldCodeMessage(code: Schemas["FieldErrorCode"]): string {
  return createMessage(`errors:fields.${code}`);
}
