import { StackActions, useNavigation } from "@react-navigation/native";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useDraft, type Draft } from "./useDraft";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

interface EditorSessionOptions<Values> {
  /** The name of a new item's draft, or null for an edit of an existing item. */
  draftName: string | null;
  defaultValues: Values;
  detailRoute: "BuildDetail" | "EventDetail" | "PlaceDetail" | "ListingDetail";
  /** Called before a draft or an edit is discarded. */
  onDiscard?: () => void;
}

export interface EditorSession extends Omit<Draft, "clearDraft"> {
  /** Call after a save: deletes the draft, then opens the new item's detail or returns from an edit. */
  finishEditing: (id: string) => void;
}

/** Keeps what was typed: a new item as a draft, and an edit by asking before it is discarded. */
export function useEditorSession<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { draftName, defaultValues, detailRoute, onDiscard }: EditorSessionOptions<NoInfer<Values>>,
): EditorSession {
  const navigation = useNavigation();
  const { draftId, isRestored, discardDraft, clearDraft } = useDraft(
    draftName,
    form,
    defaultValues,
  );
  const allowLeaving = useUnsavedChangesGuard(!draftName && form.formState.isDirty, onDiscard);

  return {
    draftId,
    isRestored,
    discardDraft: () => {
      onDiscard?.();
      discardDraft();
    },
    finishEditing: (id) => {
      clearDraft();
      // The member can leave while a slow request is in flight.
      if (!navigation.isFocused()) return;
      allowLeaving();
      if (draftName) navigation.dispatch(StackActions.replace(detailRoute, { id }));
      else navigation.goBack();
    },
  };
}
