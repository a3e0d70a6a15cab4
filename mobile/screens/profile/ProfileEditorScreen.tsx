import type { ReactElement, ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProfileFields } from "@/components/account/ProfileFields";
import { FieldGrid } from "@/components/forms/FieldGrid";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import { SuspendedNotice } from "@/components/ui/SuspendedNotice";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/useAccount";
import type { Schemas } from "@/lib/api/types";
import { limits } from "@/lib/validation/limits.gen";

import { AvatarField } from "./AvatarField";
import { useProfileEditor } from "./useProfileEditor";

const DIMENSION_FIELDS = [
  { name: "heightM", unit: "m" },
  { name: "widthM", unit: "m" },
  { name: "lengthM", unit: "m" },
  { name: "weightT", unit: "t" },
] as const;

export function ProfileEditorScreen(): ReactNode {
  const account = useAccount();
  return account && <ProfileEditor account={account} />;
}

function ProfileEditor({ account }: { account: Schemas["Account"] }): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { form, uploader, ...submission } = useProfileEditor(account);

  return (
    <FormProvider {...form}>
      <FormScreen
        isPrivateWrite
        title={t("edit")}
        submitLabel={t("common:actions.save")}
        {...submission}
      >
        {account.status === "suspended" ? (
          <SuspendedNotice />
        ) : (
          <FormCard>
            <AvatarField uploader={uploader} />
            <ProfileFields />
            <TextField
              control={form.control}
              name="bio"
              label={t("fields.bio")}
              placeholder={t("fields.bioPlaceholder")}
              maxLength={limits.AccountPatch.bio.maxLength}
              multiline
            />
          </FormCard>
        )}
        <FormCard title={t("dimensions.title")}>
          <Text variant="label" color="textSecondary">
            {t("dimensions.hint")}
          </Text>
          <FieldGrid>
            {DIMENSION_FIELDS.map(({ name, unit }) => (
              <NumberField
                key={name}
                control={form.control}
                name={`vehicleDimensions.${name}`}
                label={t(`dimensions.${name}`)}
                unit={unit}
              />
            ))}
          </FieldGrid>
        </FormCard>
      </FormScreen>
    </FormProvider>
  );
}
