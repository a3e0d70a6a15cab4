import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipsField } from "@/components/forms/ChipsField";
import { CountryField } from "@/components/forms/CountryField";
import { DateRangeField } from "@/components/forms/DateRangeField";
import { DraftNotice } from "@/components/forms/DraftNotice";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { PositionField } from "@/components/map/PositionField";
import { useAccount } from "@/hooks/useAccount";
import type { Schemas } from "@/lib/api/types";
import { EVENT_KIND_ICONS, EVENT_KINDS } from "@/lib/events/kinds";
import { limits } from "@/lib/validation/limits.gen";

import { useEventForm } from "./useEventForm";

/** Edits `event`, or submits a new event without it. */
export function EventForm({ event }: { event?: Schemas["Event"] }): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const { control, submission, session, applyLocation } = useEventForm(event);
  const isModeratorEdit = useAccount()?.role === "moderator" && event !== undefined;
  const kindOptions = EVENT_KINDS.map((value) => ({
    value,
    label: t(`kinds.${value}`),
    icon: EVENT_KIND_ICONS[value],
  }));

  return (
    <FormScreen
      title={event ? t("editor.editTitle") : t("submit")}
      submitLabel={t(isModeratorEdit ? "common:actions.save" : "common:actions.sendForReview")}
      {...submission}
    >
      {session.isRestored && <DraftNotice onDiscard={session.discardDraft} />}
      <FormCard>
        <TextField
          control={control}
          name="name"
          label={t("fields.name")}
          maxLength={limits.EventInput.name.maxLength}
          autoCapitalize="words"
        />
        <ChipsField control={control} name="kind" label={t("fields.kind")} options={kindOptions} />
        <DateRangeField control={control} name="dates" label={t("fields.dates")} />
      </FormCard>
      <FormCard title={t("editor.locationTitle")}>
        <PositionField
          control={control}
          name="position"
          label={t("fields.position")}
          onPick={applyLocation}
        />
        <TextField
          control={control}
          name="venue"
          label={t("fields.venue")}
          placeholder={t("editor.venuePlaceholder")}
          maxLength={limits.EventInput.venue.maxLength}
          autoCapitalize="words"
        />
        <CountryField control={control} name="country" label={t("fields.country")} />
      </FormCard>
      <FormCard title={t("editor.optionalTitle")}>
        <TextField
          control={control}
          name="description"
          label={t("fields.description")}
          placeholder={t("editor.descriptionPlaceholder")}
          maxLength={limits.EventInput.description.maxLength}
          multiline
        />
        <TextField
          control={control}
          name="url"
          label={t("fields.url")}
          placeholder="www.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="keywords"
          label={t("fields.keywords")}
          hint={t("editor.keywordsHint")}
          autoCapitalize="none"
        />
      </FormCard>
    </FormScreen>
  );
}
