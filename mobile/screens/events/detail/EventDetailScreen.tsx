import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StaticMap } from "@/components/map/StaticMap";
import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { DetailView } from "@/components/ui/DetailView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { DetailSkeleton, RowSkeleton } from "@/components/ui/Skeletons";
import { MissingDataState } from "@/components/ui/QueryStates";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { SubmissionBar } from "@/components/ui/SubmissionBar";
import { Text } from "@/components/ui/Text";
import { isUnderReview } from "@/lib/account/permissions";
import { hasErrorCode } from "@/lib/api/errors";
import { eventKeys } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import { findListItem } from "@/lib/query/pages";
import type { ScreenProps } from "@/navigation/types";

import { useEvent } from "../useEvent";
import { AttendanceBar } from "./AttendanceBar";
import { AttendanceSection } from "./AttendanceSection";
import { DatesCard } from "./DatesCard";
import { DescriptionSection } from "./DescriptionSection";
import { EventActions } from "./EventActions";
import { EventFacts } from "./EventFacts";
import { EventHeaderActions } from "./EventHeaderActions";

const MAP_HEIGHT = 200;

export function EventDetailScreen({ navigation, route }: ScreenProps<"EventDetail">): ReactElement {
  const { t } = useTranslation("events");
  const queryClient = useQueryClient();
  const query = useEvent(route.params.id);
  const detail = query.data;
  const summary =
    detail ?? findListItem<Schemas["EventSummary"]>(queryClient, eventKeys.lists, route.params.id);
  const isRemoved = hasErrorCode(query.error, "not_found");

  return (
    <Screen>
      <ScreenHeader
        title={summary ? t(`kinds.${summary.kind}`) : t("detail.title")}
        actions={detail && !isRemoved && <EventHeaderActions event={detail} />}
      />
      <DetailView
        query={query}
        fallbackData={summary}
        skeleton={<DetailSkeleton mapHeight={MAP_HEIGHT} />}
      >
        {(event) => (
          <>
            <DetailScrollView onRefresh={query.refetch}>
              <StaticMap position={event} name={event.venue} style={styles.map} />
              <DetailBody>
                {detail && (
                  <StatusNotice
                    status={detail.status}
                    reason={detail.hiddenReason ?? detail.rejectReason}
                  />
                )}
                <Text role="heading" variant="title" selectable>
                  {event.name}
                </Text>
                <DatesCard event={event} />
                <EventActions event={event} />
                <EventFacts event={event} url={detail?.url} />
                {detail ? (
                  <>
                    <DescriptionSection event={detail} />
                    <AttendanceSection event={detail} />
                  </>
                ) : (
                  <MissingDataState query={query} skeleton={<RowSkeleton />} />
                )}
              </DetailBody>
            </DetailScrollView>
            <AttendanceBar event={event} />
            {isUnderReview(event) && (
              <SubmissionBar
                status={event.status}
                editLabel={t("editor.editTitle")}
                onEdit={() => navigation.navigate("EventEditor", { id: event.id })}
              />
            )}
          </>
        )}
      </DetailView>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT, borderRadius: 0 } });
