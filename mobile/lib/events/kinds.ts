import type { Schemas } from "@/lib/api/types";

export const EVENT_KIND_ICONS = {
  show: "ticket-outline",
  meetup: "bonfire-outline",
} as const satisfies Record<Schemas["EventKind"], string>;

export const EVENT_KINDS = Object.keys(EVENT_KIND_ICONS) as Schemas["EventKind"][];
