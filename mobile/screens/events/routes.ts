import type { AreaRoutes } from "@/navigation/types";

import { AttendeesScreen } from "./detail/AttendeesScreen";
import { EventDetailScreen } from "./detail/EventDetailScreen";
import { EventEditorScreen } from "./editor/EventEditorScreen";

export type EventsParams = {
  EventDetail: { id: string };
  EventAttendees: { id: string };
  EventEditor: { id?: string } | undefined;
};

export const eventsRoutes: AreaRoutes<keyof EventsParams> = {
  EventDetail: { component: EventDetailScreen, path: "events/:id" },
  EventAttendees: { component: AttendeesScreen },
  EventEditor: { component: EventEditorScreen, options: { animation: "slide_from_bottom" } },
};
