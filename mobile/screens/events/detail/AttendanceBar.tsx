import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useActionSheet } from "@/hooks/useOverlays";
import type { Schemas } from "@/lib/api/types";
import { getToday } from "@/lib/format/calendarDate";

import { useAttendance } from "./useAttendance";

export function AttendanceBar({ event }: { event: Schemas["EventSummary"] }): ReactElement | null {
  const { t } = useTranslation("events");
  const isOnline = useIsOnline();
  const showActionSheet = useActionSheet();
  const { mutate, isPending } = useAttendance(event.id);
  // Unlisted by default: a name tells others when that member is away from home.
  const attendEvent = useMemberAction(() => mutate({ isListed: false }));
  if (event.status !== "approved" || event.endDate < getToday()) return null;

  function showOptions({ isListed }: Schemas["Attendance"]): void {
    showActionSheet({
      title: t("attendance.going"),
      actions: [
        {
          label: isListed ? t("attendance.unlist") : t("attendance.list"),
          icon: isListed ? "eye-off-outline" : "eye-outline",
          onPress: () => mutate({ isListed: !isListed }),
        },
        {
          label: t("attendance.withdraw"),
          icon: "close-circle-outline",
          isDestructive: true,
          onPress: () => mutate(null),
        },
      ],
    });
  }

  const { ownAttendance } = event;
  return (
    <ActionBar>
      <Button
        isExpanded
        label={ownAttendance ? t("attendance.going") : t("attendance.attend")}
        icon={ownAttendance ? "checkmark-circle" : "hand-right-outline"}
        variant={ownAttendance ? "secondary" : "primary"}
        isLoading={isPending}
        disabled={!isOnline && !ownAttendance}
        onPress={ownAttendance ? () => showOptions(ownAttendance) : attendEvent}
      />
    </ActionBar>
  );
}
