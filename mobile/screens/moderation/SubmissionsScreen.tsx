import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { useApi } from "@/hooks/useApi";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useActionSheet } from "@/hooks/useOverlays";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { listSubmissions, SUBMISSIONS_KEY } from "@/lib/api/submissions";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { SubmissionCard } from "./SubmissionCard";
import { targetIcons } from "./targetIcons";

const renderSubmission: ListRenderItem<Schemas["Submission"]> = ({ item }) => (
  <SubmissionCard submission={item} />
);

export function SubmissionsScreen({ navigation }: ScreenProps<"Submissions">): ReactElement {
  const { t } = useTranslation("moderation");
  const api = useApi();
  const showActionSheet = useActionSheet();
  const query = usePagedQuery({
    queryKey: SUBMISSIONS_KEY,
    fetchPage: (cursor, signal) => listSubmissions(api, cursor, signal),
  });
  useRefetchOnFocus(SUBMISSIONS_KEY);
  const chooseEditor = useMemberAction(() =>
    showActionSheet({
      title: t("submissions.empty.action"),
      actions: [
        {
          label: t("targets.event"),
          icon: targetIcons.event,
          onPress: () => navigation.navigate("EventEditor"),
        },
        {
          label: t("targets.place"),
          icon: targetIcons.place,
          onPress: () => navigation.navigate("PlaceEditor"),
        },
      ],
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={t("submissions.title")} />
      <PagedList
        query={query}
        renderItem={renderSubmission}
        skeleton={<RowSkeleton />}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t("submissions.empty.title")}
            message={t("submissions.empty.message")}
            action={{ label: t("submissions.empty.action"), onPress: chooseEditor }}
          />
        }
      />
    </Screen>
  );
}
