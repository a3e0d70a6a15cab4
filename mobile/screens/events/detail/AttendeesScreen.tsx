import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { AvatarRowSkeleton } from "@/components/ui/Skeletons";
import { useApi } from "@/hooks/useApi";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { eventKeys, listAttendees } from "@/lib/api/events";
import type { ScreenProps } from "@/navigation/types";

import { AttendeeRow } from "./AttendeeRow";

export function AttendeesScreen({
  navigation,
  route,
}: ScreenProps<"EventAttendees">): ReactElement {
  const { t } = useTranslation("events");
  const api = useApi();
  const query = usePagedQuery({
    queryKey: eventKeys.attendees(route.params.id),
    fetchPage: (cursor, signal) => listAttendees(api, route.params.id, cursor, signal),
  });
  return (
    <Screen>
      <ScreenHeader title={t("attendance.title")} />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <RowGroup>
            <AttendeeRow user={item} />
          </RowGroup>
        )}
        skeleton={<AvatarRowSkeleton />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t("attendance.empty")}
            message={t("attendance.privacy")}
            action={{ label: t("attendance.emptyAction"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
