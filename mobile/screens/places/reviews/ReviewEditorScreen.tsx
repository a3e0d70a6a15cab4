import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DraftNotice } from "@/components/forms/DraftNotice";
import { EditorLoader } from "@/components/forms/EditorLoader";
import { Field } from "@/components/forms/Field";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useInputStyles } from "@/components/forms/TextInput";
import { IconButton } from "@/components/ui/IconButton";
import { MonthSwitcher } from "@/components/ui/MonthSwitcher";
import { RatingInput } from "@/components/ui/RatingInput";
import { getToday, toCalendarMonth } from "@/lib/format/calendarDate";
import { hasDetails, type Place } from "@/lib/places/types";
import { limits } from "@/lib/validation/limits.gen";
import type { ScreenProps } from "@/navigation/types";

import { usePlace } from "../usePlace";
import { useReviewForm } from "./useReviewForm";

export function ReviewEditorScreen({ route }: ScreenProps<"ReviewEditor">): ReactElement {
  const { t } = useTranslation("places");
  const { query, place: storedPlace } = usePlace(route.params.placeId);
  // A review of a downloaded place can be drafted offline.
  const offlinePlace =
    query.isPaused && storedPlace && hasDetails(storedPlace) ? storedPlace : undefined;
  return (
    <EditorLoader title={t("reviews.write")} query={{ ...query, data: query.data ?? offlinePlace }}>
      {/* Right after a sign-in the place is still the guest's copy, which lacks the member's review. */}
      {(place) => <ReviewForm key={query.data?.ownReview?.id} place={query.data ?? place} />}
    </EditorLoader>
  );
}

function ReviewForm({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const inputStyles = useInputStyles();
  const { control, submission, draft, confirmDeletion } = useReviewForm(place);
  return (
    <FormScreen
      title={t(place.ownReview ? "reviews.edit" : "reviews.write")}
      submitLabel={t(place.ownReview ? "common:actions.save" : "reviews.submit")}
      headerActions={
        place.ownReview && (
          <IconButton icon="trash-outline" label={t("reviews.delete")} onPress={confirmDeletion} />
        )
      }
      {...submission}
    >
      {draft.isRestored && <DraftNotice onDiscard={draft.discardDraft} />}
      <FormCard title={place.name}>
        <Controller
          control={control}
          name="rating"
          render={({ field, fieldState }) => (
            <Field label={t("reviews.rating")} error={fieldState.error?.message}>
              <RatingInput value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="visitMonth"
          render={({ field }) => (
            <Field label={t("reviews.visitMonth")}>
              <View style={[inputStyles.frame, styles.month]}>
                <MonthSwitcher
                  month={field.value}
                  maxMonth={toCalendarMonth(getToday())}
                  onChange={field.onChange}
                />
              </View>
            </Field>
          )}
        />
        <TextField
          control={control}
          name="body"
          label={t("reviews.body")}
          placeholder={t("reviews.bodyPlaceholder")}
          maxLength={limits.ReviewInput.body.maxLength}
          multiline
        />
      </FormCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ month: { justifyContent: "center", padding: 0 } });
