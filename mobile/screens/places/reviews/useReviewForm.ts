import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/useApi";
import { type Draft, useDraft } from "@/hooks/useDraft";
import { type FormSubmission, useFormSubmit } from "@/hooks/useFormSubmit";
import { useConfirm, useErrorToast } from "@/hooks/useOverlays";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { deleteReview, saveReview } from "@/lib/api/places";
import type { Schemas } from "@/lib/api/types";
import { getToday, toCalendarMonth } from "@/lib/format/calendarDate";
import { reviewFormSchema } from "@/lib/places/reviewForm";
import type { Place } from "@/lib/places/types";

import { usePlaceChange } from "../usePlaceChange";

interface ReviewFormState {
  control: Control<Required<Schemas["ReviewInput"]>>;
  submission: FormSubmission;
  draft: Draft;
  confirmDeletion: () => Promise<void>;
}

/** A new review is kept as a draft. An edit asks before it is discarded. */
export function useReviewForm(place: Place): ReviewFormState {
  const { t } = useTranslation(["places", "common"]);
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const applyPlaceChange = usePlaceChange();
  const { rating = 0, body = "", visitMonth = toCalendarMonth(getToday()) } = place.ownReview ?? {};
  const defaultValues = { rating, visitMonth, body };
  const form = useForm({ resolver: zodResolver(reviewFormSchema), defaultValues });
  const draft = useDraft(place.ownReview ? null : `review:${place.id}`, form, defaultValues);
  const allowLeaving = useUnsavedChangesGuard(Boolean(place.ownReview) && form.formState.isDirty);

  function closeEditor(savedPlace: Place): void {
    draft.clearDraft();
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
    applyPlaceChange({ before: place, after: savedPlace });
  }

  async function confirmDeletion(): Promise<void> {
    const options = {
      title: t("reviews.deleteTitle"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    };
    if (await confirm(options)) await deleteReview(api, place.id).then(closeEditor, showErrorToast);
  }

  const submission = useFormSubmit(form, async (review) =>
    closeEditor(await saveReview(api, place.id, review)),
  );
  return { control: form.control, submission, draft, confirmDeletion };
}
