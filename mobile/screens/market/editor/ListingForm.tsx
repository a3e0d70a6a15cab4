import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipsField } from "@/components/forms/ChipsField";
import { DateRangeField } from "@/components/forms/DateRangeField";
import { DraftNotice } from "@/components/forms/DraftNotice";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { PhotosField } from "@/components/media/PhotosField";
import { useApi } from "@/hooks/useApi";
import { getListingLimits, listingKeys } from "@/lib/api/listings";
import { getToday } from "@/lib/format/calendarDate";
import { isVehicle, LISTING_KINDS } from "@/lib/market/kinds";
import type { ListingFormValues } from "@/lib/market/listingForm";
import { limits } from "@/lib/validation/limits.gen";

import { LimitNotices } from "./LimitNotices";
import { LocationFields } from "./LocationFields";
import { PriceFields } from "./PriceFields";
import { useListingForm } from "./useListingForm";
import { VehicleFields } from "./VehicleFields";

const CONDITIONS = ["used", "new", "na"] as const;

interface ListingFormProps {
  /** Absent for a new listing. */
  id?: string;
  defaultValues: ListingFormValues;
}

export function ListingForm({ id, defaultValues }: ListingFormProps): ReactElement {
  const { t } = useTranslation(["market", "common"]);
  const api = useApi();
  // The limits expire, so they are never read from a cache.
  const { data: accountLimits } = useQuery({
    queryKey: listingKeys.limits,
    queryFn: ({ signal }) => getListingLimits(api, signal),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const { form, uploader, session, submission } = useListingForm(
    id,
    defaultValues,
    accountLimits?.priceCap,
  );
  const { control } = form;
  const [kind, currency] = useWatch({ control, name: ["kind", "currency"] });
  const fieldLimits = limits.ListingInput;

  return (
    <FormScreen
      title={id ? t("editor.editTitle") : t("editor.newTitle")}
      submitLabel={id ? t("common:actions.save") : t("editor.publish")}
      {...submission}
    >
      {session.isRestored && <DraftNotice onDiscard={session.discardDraft} />}
      {accountLimits && (
        <LimitNotices limits={accountLimits} currency={currency} isNewListing={!id} />
      )}
      <FormCard>
        <ChipsField
          control={control}
          name="kind"
          label={t("fields.kind")}
          options={LISTING_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        />
        <PhotosField
          control={control}
          name="photos"
          label={t("fields.photos")}
          uploader={uploader}
          maxCount={fieldLimits.photoKeys.maxItems}
        />
      </FormCard>
      <FormCard>
        <TextField
          control={control}
          name="title"
          label={t("fields.title")}
          placeholder={t(`editor.titleExamples.${kind}`)}
          maxLength={fieldLimits.title.maxLength}
        />
        <PriceFields control={control} isDaily={kind === "rental"} />
        {kind === "rental" ? (
          <DateRangeField
            control={control}
            name="availability"
            label={t("fields.availability")}
            minDate={getToday()}
          />
        ) : (
          <ChipsField
            control={control}
            name="condition"
            label={t("fields.condition")}
            options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
          />
        )}
        <TextField
          multiline
          control={control}
          name="description"
          label={t("fields.description")}
          placeholder={t("editor.descriptionPlaceholder")}
          maxLength={fieldLimits.description.maxLength}
        />
      </FormCard>
      {isVehicle(kind) && <VehicleFields control={control} />}
      <LocationFields form={form} />
    </FormScreen>
  );
}
