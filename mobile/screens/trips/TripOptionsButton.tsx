import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { useSync } from "@/contexts/SyncContext";
import { useActionSheet, useConfirm, useToast } from "@/hooks/useOverlays";
import type { Trip } from "@/lib/trips/trip";

import { RenameForm } from "./RenameForm";

interface TripOptionsButtonProps {
  trip: Trip;
  onDelete?: () => void;
}

/** Opens Rename, Duplicate and Delete. */
export function TripOptionsButton({ trip, onDelete }: TripOptionsButtonProps): ReactElement {
  const { t } = useTranslation(["trips", "common"]);
  const sync = useSync();
  const confirm = useConfirm();
  const showActionSheet = useActionSheet();
  const showToast = useToast();
  // A list can recycle this button for another trip while the sheet is open.
  const [renamedTrip, setRenamedTrip] = useState<Trip>();

  function duplicateTrip(): void {
    sync?.duplicateTrip(trip);
    showToast({ message: t("options.duplicated") });
  }

  async function deleteTrip(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("options.deleteTitle", { name: trip.name }),
      message: t("options.deleteMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete?.();
    sync?.deleteTrip(trip.id);
  }

  function showOptions(): void {
    showActionSheet({
      title: trip.name,
      actions: [
        { label: t("options.rename"), icon: "pencil-outline", onPress: () => setRenamedTrip(trip) },
        { label: t("options.duplicate"), icon: "copy-outline", onPress: duplicateTrip },
        {
          label: t("options.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => void deleteTrip(),
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("options.label", { name: trip.name })}
        onPress={showOptions}
      />
      {renamedTrip && (
        <Sheet isOpen title={t("rename.title")} onClose={() => setRenamedTrip(undefined)}>
          <RenameForm trip={renamedTrip} onSaved={() => setRenamedTrip(undefined)} />
        </Sheet>
      )}
    </>
  );
}
