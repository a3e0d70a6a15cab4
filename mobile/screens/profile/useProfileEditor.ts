import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { useToast } from "@/hooks/useOverlays";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { useUpdateAccount } from "@/hooks/useUpdateAccount";
import {
  profileSchema,
  toAccountPatch,
  type ProfileInput,
  type ProfileOutput,
} from "@/lib/account/schemas";
import { getMediaKey } from "@/lib/api/media";
import type { Schemas } from "@/lib/api/types";
import { toDraftPhotos } from "@/lib/photos/draftPhoto";
import type { PhotoUploader } from "@/lib/photos/photoUploader";

interface ProfileEditor extends FormSubmission {
  form: UseFormReturn<ProfileInput, unknown, ProfileOutput>;
  uploader: PhotoUploader;
}

export function useProfileEditor(account: Schemas["Account"]): ProfileEditor {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { formatNumber } = useFormat();
  const showToast = useToast();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: toFormValues(account, formatNumber),
  });
  const uploader = usePhotoUploader(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty, () => uploader.deleteFiles());

  function saveProfile({ photos: _photos, ...values }: ProfileOutput): Promise<void> {
    // A suspended member may change only what other members do not see.
    if (account.status === "suspended") {
      return updateAccount({ vehicleDimensions: values.vehicleDimensions });
    }
    return uploader.submitPhotos((photoKeys) =>
      updateAccount({ ...toAccountPatch(values), avatarKey: photoKeys.at(0) ?? null }),
    );
  }

  const submission = useFormSubmit(form, async (values) => {
    await saveProfile(values);
    // The name and the avatar are part of every post, answer and listing of the member.
    void queryClient.invalidateQueries();
    showToast({ message: t("saved") });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return { form, uploader, ...submission };
}

function toFormValues(
  account: Schemas["Account"],
  formatNumber: (value: number) => string,
): ProfileInput {
  const { heightM, widthM, lengthM, weightT } = account.vehicleDimensions;
  const formatDimension = (value?: number | null): string => (value ? formatNumber(value) : "");
  return {
    displayName: account.displayName,
    country: account.country ?? null,
    vanType: account.vanType,
    bio: account.bio,
    photos: toDraftPhotos(account.avatarUrl ? [getMediaKey(account.avatarUrl)] : []),
    vehicleDimensions: {
      heightM: formatDimension(heightM),
      widthM: formatDimension(widthM),
      lengthM: formatDimension(lengthM),
      weightT: formatDimension(weightT),
    },
  };
}
