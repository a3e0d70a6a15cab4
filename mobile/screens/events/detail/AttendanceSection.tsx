import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Schemas } from "@/lib/api/types";

import { AttendeeRow } from "./AttendeeRow";
import { useAttendance } from "./useAttendance";

const PREVIEW_COUNT = 4;

export function AttendanceSection({ event }: { event: Schemas["Event"] }): ReactElement | null {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useAttendance(event.id);
  const { id, attendeeCount, attendees, ownAttendance } = event;
  if (attendeeCount === 0) return null;

  const showAllAction = {
    label: t("attendance.showAll"),
    onPress: () => navigation.navigate("EventAttendees", { id }),
  };
  return (
    <Section
      title={t("attendance.count", { count: attendeeCount })}
      action={attendees.items.length > PREVIEW_COUNT ? showAllAction : undefined}
    >
      {ownAttendance && (
        <RowGroup>
          <SwitchRow
            label={t("attendance.list")}
            description={t("attendance.listHint")}
            value={ownAttendance.isListed}
            disabled={isPending || !isOnline}
            onChange={(isListed) => mutate({ isListed })}
          />
        </RowGroup>
      )}
      {attendees.items.length > 0 && (
        <RowGroup>
          {attendees.items.slice(0, PREVIEW_COUNT).map((user) => (
            <AttendeeRow key={user.id} user={user} />
          ))}
        </RowGroup>
      )}
      <Text variant="label" color="textSecondary">
        {t("attendance.privacy")}
      </Text>
    </Section>
  );
}
