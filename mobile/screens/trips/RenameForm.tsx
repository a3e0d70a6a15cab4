import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { useSync } from "@/contexts/SyncContext";
import { MAX_TRIP_NAME_LENGTH, type Trip } from "@/lib/trips/trip";
import { limits } from "@/lib/validation/limits.gen";
import { createTextSchema } from "@/lib/validation/schemas";

const resolver = zodResolver(z.object({ name: createTextSchema(limits.TripInput.name) }));

export function RenameForm({ trip, onSaved }: { trip: Trip; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(["trips", "common"]);
  const sync = useSync();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: trip.name } });

  const submitForm = handleSubmit(({ name }) => {
    sync?.renameTrip(trip.id, name);
    onSaved();
  });

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={t("rename.label")}
        maxLength={MAX_TRIP_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t("common:actions.save")} onPress={submitForm} />
    </>
  );
}
