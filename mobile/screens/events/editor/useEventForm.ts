import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type Control } from "react-hook-form";

import { useApi } from "@/hooks/useApi";
import { useDraft, type Draft } from "@/hooks/useDraft";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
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
  draft: Draft;
  /** Fills the country, and an empty venue, from a picked location. */
  applyLocation: (location: Schemas["Location"]) => void;
}

/** A new event is kept as a draft. An edit of `event` asks before it is discarded. */
export function useEventForm(event: Schemas["Event"] | undefined): EventFormState {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const defaultValues = toEventFormValues(event);
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const draft = useDraft(event ? null : "event", form, defaultValues);
  const allowLeaving = useUnsavedChangesGuard(Boolean(event) && form.formState.isDirty);

  async function saveEvent(output: EventFormOutput): Promise<void> {
    const fields = toEventInput(output);
    const savedEvent = await (event ? updateEvent(api, event.id, fields) : createEvent(api, { id: draft.draftId, ...fields }));
    draft.clearDraft();
    queryClient.setQueryData(eventKeys.detail(savedEvent.id), savedEvent);
    reloadEventLists(queryClient);

    // The member can leave while a slow request is under way.
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (event) navigation.goBack();
    else navigation.dispatch(StackActions.replace("EventDetail", { id: savedEvent.id }));
  }

  function applyLocation({ label, country }: Schemas["Location"]): void {
    const options = { shouldDirty: true, shouldValidate: true };
    if (country) form.setValue("country", country, options);
    if (form.getValues("venue").trim() === "") form.setValue("venue", label, options);
  }

  const submission = useFormSubmit(form, saveEvent, EVENT_FIELD_NAMES);
  return { control: form.control, submission, draft, applyLocation };
}
