import { readData, type ApiClient } from "./client";
import { reconcileReplay } from "./replay";
import type { operations } from "./schema.gen";
import type { Schemas } from "./types";

export type EventQuery = NonNullable<operations["listEvents"]["parameters"]["query"]>;

export const eventKeys = {
  lists: ["events", "list"] as const,
  list: (selection: object) => [...eventKeys.lists, selection] as const,
  detail: (id: string) => ["events", "detail", id] as const,
  attendees: (id: string) => ["events", "attendees", id] as const,
};

export function listEvents(
  api: ApiClient,
  query: EventQuery,
  signal?: AbortSignal,
): Promise<Schemas["EventPage"]> {
  return readData(api.GET("/events", { params: { query }, signal }));
}

export function getEvent(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<Schemas["Event"]> {
  return readData(api.GET("/events/{id}", { params: { path: { id } }, signal }));
}

export async function createEvent(
  api: ApiClient,
  body: Schemas["EventInput"],
): Promise<Schemas["Event"]> {
  const event = await readData(api.POST("/events", { body }));
  return reconcileReplay(event, body, () => updateEvent(api, event.id, body));
}

export function updateEvent(
  api: ApiClient,
  id: string,
  body: Schemas["EventPatch"],
): Promise<Schemas["Event"]> {
  return readData(api.PATCH("/events/{id}", { params: { path: { id } }, body }));
}

export async function deleteEvent(api: ApiClient, id: string): Promise<void> {
  await api.DELETE("/events/{id}", { params: { path: { id } } });
}

/** A null `attendance` removes the caller's attendance. */
export function setAttendance(
  api: ApiClient,
  id: string,
  attendance: Schemas["Attendance"] | null,
): Promise<Schemas["Event"]> {
  const params = { path: { id } };
  return attendance
    ? readData(api.PUT("/events/{id}/attendance", { params, body: attendance }))
    : readData(api.DELETE("/events/{id}/attendance", { params }));
}

export function listAttendees(
  api: ApiClient,
  id: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Schemas["UserSummaryPage"]> {
  return readData(
    api.GET("/events/{id}/attendees", { params: { path: { id }, query: { cursor } }, signal }),
  );
}
