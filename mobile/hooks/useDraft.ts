import { useLayoutEffect, useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useServices } from "@/contexts/ServicesContext";
import { readJson, writeJson } from "@/lib/storage";

import { useAccountScope } from "./useAccountScope";

interface StoredDraft<Values> {
  id: string;
  values: Values;
}

export interface Draft {
  /** The id to create the item with. It survives a restart, so a lost response never posts twice. */
  draftId: string;
  isRestored: boolean;
  /** Empties the form and starts a draft with a new id. */
  discardDraft: () => void;
  /** Deletes the stored draft after a successful submit, and stores no later change. */
  clearDraft: () => void;
}

/**
 * Restores the account's draft `name` into `form` and stores each change. A null `name` disables it,
 * for a form that edits an existing item. `emptyValues` are the form's default values.
 */
export function useDraft<Values extends FieldValues, Output>(
  name: string | null,
  { reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  emptyValues: NoInfer<Values>,
): Draft {
  const { createId } = useServices();
  const { storage } = useAccountScope();
  const key = name && `draft:${name}`;
  const [restoredDraft, setRestoredDraft] = useState(() => {
    const draft = key ? readJson<StoredDraft<Values>>(storage, key) : undefined;
    return draft && { id: draft.id, values: { ...emptyValues, ...draft.values } };
  });
  const [newId, setNewId] = useState(createId);
  const isClearedRef = useRef(false);
  const draftId = restoredDraft?.id ?? newId;
  const emptyJson = JSON.stringify(emptyValues);

  useLayoutEffect(() => {
    if (restoredDraft) reset(restoredDraft.values, { keepDefaultValues: true });
  }, [restoredDraft, reset]);

  useLayoutEffect(() => {
    if (!key) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isClearedRef.current || JSON.stringify(values) === emptyJson) storage.remove(key);
        else writeJson(storage, key, { id: draftId, values } satisfies StoredDraft<Values>);
      },
    });
  }, [key, draftId, emptyJson, storage, subscribe]);

  return {
    draftId,
    isRestored: restoredDraft !== undefined,
    discardDraft: () => {
      // A send can finish after the form has unmounted and stopped storing its changes.
      if (key) storage.remove(key);
      setRestoredDraft(undefined);
      setNewId(createId());
      reset(emptyValues);
    },
    clearDraft: () => {
      isClearedRef.current = true;
      if (key) storage.remove(key);
    },
  };
}
