import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { DetailScrollView } from "@/components/ui/DetailScrollView";
import { DetailView } from "@/components/ui/DetailView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SubmissionBar } from "@/components/ui/SubmissionBar";
import { useAddToTrip } from "@/hooks/useAddToTrip";
import { useNavigateTo } from "@/hooks/useNavigateTo";
import { isUnderReview } from "@/lib/account/permissions";
import { hasErrorCode } from "@/lib/api/errors";
import type { PlaceSummary } from "@/lib/places/types";
import type { ScreenProps } from "@/navigation/types";

import { usePlace } from "../usePlace";
import { PlaceContent } from "./PlaceContent";
import { PlaceHeaderActions } from "./PlaceHeaderActions";

export function PlaceDetailScreen({ navigation, route }: ScreenProps<"PlaceDetail">): ReactElement {
  const { t } = useTranslation("places");
  const { id, position } = route.params;
  const { query, place } = usePlace(id, position);
  const isRemoved = hasErrorCode(query.error, "not_found");

  return (
    <Screen>
      <ScreenHeader
        title={t("detail.title")}
        actions={place && !isRemoved && <PlaceHeaderActions place={place} />}
      />
      <DetailView query={{ ...query, data: place }}>
        {(data) => (
          <>
            <DetailScrollView onRefresh={query.refetch}>
              <PlaceContent place={data} query={query} />
            </DetailScrollView>
            {isUnderReview(data) ? (
              <SubmissionBar
                status={data.status}
                editLabel={t("editor.editTitle")}
                onEdit={() => navigation.navigate("PlaceEditor", { id })}
              />
            ) : (
              <PlaceActionBar place={data} />
            )}
          </>
        )}
      </DetailView>
    </Screen>
  );
}

function PlaceActionBar({ place: { id, name, lat, lon } }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation("places");
  const addToTrip = useAddToTrip();
  const navigateTo = useNavigateTo();
  const target = { label: name, lat, lon };
  return (
    <ActionBar>
      <Button
        isExpanded
        variant="secondary"
        label={t("detail.addToTrip")}
        onPress={() => addToTrip({ ...target, refType: "place", refId: id })}
      />
      <Button
        isExpanded
        icon="navigate"
        label={t("detail.navigate")}
        onPress={() => navigateTo(target)}
      />
    </ActionBar>
  );
}
