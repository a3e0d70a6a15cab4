import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type Control } from "react-hook-form";

import { useApi } from "@/hooks/useApi";
import { useEditorSession, type EditorSession } from "@/hooks/useEditorSession";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { createEvent, eventKeys, updateEvent } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import { reloadEventLists } from "@/lib/events/eventCache";
import {
  EVENT_FIELD_NAMES,
  eventFormSchema,
  toEventFormValues,
  toEventInput,
  type EventFormOutput,
  type EventFormValues,
} from "@/lib/events/eventForm";

interface EventFormState {
  control: Control<EventFormValues, unknown, EventFormOutput>;
  submission: FormSubmission;
  session: EditorSession;
  /** Fills the country, and an empty venue, from a picked location. */
  applyLocation: (location: Schemas["Location"]) => void;
}

export function useEventForm(event: Schemas["Event"] | undefined): EventFormState {
  const api = useApi();
  const queryClient = useQueryClient();
  const defaultValues = toEventFormValues(event);
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const session = useEditorSession(form, {
    draftName: event ? null : "event",
    defaultValues,
    detailRoute: "EventDetail",
  });

  async function saveEvent(output: EventFormOutput): Promise<void> {
    const fields = toEventInput(output);
    const savedEvent = await (event
      ? updateEvent(api, event.id, fields)
      : createEvent(api, { id: session.draftId, ...fields }));
    queryClient.setQueryData(eventKeys.detail(savedEvent.id), savedEvent);
    reloadEventLists(queryClient);
    session.finishEditing(savedEvent.id);
  }

  function applyLocation({ label, country }: Schemas["Location"]): void {
    const options = { shouldDirty: true, shouldValidate: true };
    if (country) form.setValue("country", country, options);
    if (form.getValues("venue").trim() === "") form.setValue("venue", label, options);
  }

  const submission = useFormSubmit(form, saveEvent, EVENT_FIELD_NAMES);
  return { control: form.control, submission, session, applyLocation };
}
