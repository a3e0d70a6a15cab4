import { randomUUID } from "node:crypto";

import type { Schemas } from "@/lib/api/types";

import type { StubServer } from "./StubServer";

export function createStubEvent(fields: Partial<Schemas["Event"]> = {}): Schemas["Event"] {
  return {
    id: randomUUID(),
    name: "Lakeside Meetup",
    kind: "meetup",
    startDate: "2099-08-14",
    endDate: "2099-08-16",
    venue: "Camping du Lac, Annecy",
    lat: 45.86,
    lon: 6.17,
    country: "FR",
    keywords: [],
    description: "Bring a chair.",
    attendeeCount: 0,
    attendees: { items: [], nextCursor: null },
    status: "approved",
    ...fields,
  };
}

/** Serves `event` as the only event, and applies the writes to it. */
export function addEventRoutes(server: StubServer, event: Schemas["Event"]): void {
  server.addRoute("GET /events", () => ({ items: [event], nextCursor: null, spans: [event] }));
  server.addRoute("GET /events/:id", () => event);
  server.addRoute("PATCH /events/:id", ({ body }) => Object.assign(event, body));
  server.addRoute("PUT /events/:id/attendance", ({ body }) =>
    Object.assign(event, { ownAttendance: body, attendeeCount: 1 }),
  );
}
