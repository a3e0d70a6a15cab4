import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipsField } from "@/components/forms/ChipsField";
import { CountryField } from "@/components/forms/CountryField";
import { TextField } from "@/components/forms/TextField";
import { VAN_TYPE_ICONS, VAN_TYPES } from "@/constants/vanTypes";
import type { ProfileSetupValues } from "@/lib/account/schemas";
import { limits } from "@/lib/validation/limits.gen";

/** The fields that Profile setup and Edit profile share. It needs a `FormProvider`. */
export function ProfileFields(): ReactElement {
  const { t } = useTranslation("profile");
  const { control } = useFormContext<ProfileSetupValues>();
  const vanTypeOptions = VAN_TYPES.map((value) => ({
    value,
    label: t(`vanTypes.${value}`),
    icon: VAN_TYPE_ICONS[value],
  }));

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t("fields.displayName")}
        hint={t("fields.displayNameHint")}
        maxLength={limits.AccountPatch.displayName.maxLength}
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <CountryField control={control} name="country" label={t("fields.country")} />
      <ChipsField
        control={control}
        name="vanType"
        label={t("fields.vanType")}
        options={vanTypeOptions}
      />
    </>
  );
}
