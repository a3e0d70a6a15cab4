import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Gallery } from "@/components/media/Gallery";
import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { DetailView } from "@/components/ui/DetailView";
import { MissingDataState } from "@/components/ui/QueryStates";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { useAccount } from "@/hooks/useAccount";
import { hasErrorCode } from "@/lib/api/errors";
import { listingKeys } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";
import { findListItem } from "@/lib/query/pages";
import type { ScreenProps } from "@/navigation/types";

import { useListing } from "../useListing";
import { BuyerActionBar } from "./BuyerActionBar";
import { ListingHeaderActions } from "./ListingHeaderActions";
import { ListingHeadline } from "./ListingHeadline";
import { ListingSections } from "./ListingSections";
import { SellerActionBar } from "./SellerActionBar";

type Summary = Schemas["ListingSummary"];

export function ListingDetailScreen({ route }: ScreenProps<"ListingDetail">): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation("market");
  const queryClient = useQueryClient();
  const query = useListing(id);
  const details = query.data;
  const summary = details ?? findListItem<Summary>(queryClient, listingKeys.lists, id);
  const isSeller = useAccount()?.id === summary?.sellerId;
  const isRemoved = hasErrorCode(query.error, "not_found");

  return (
    <Screen>
      <ScreenHeader
        title={summary ? t(`kinds.${summary.kind}`) : t("detail.title")}
        actions={
          summary && !isRemoved && <ListingHeaderActions listing={summary} isSeller={isSeller} />
        }
      />
      <DetailView<Summary> query={query} fallbackData={summary}>
        {(listing) => (
          <>
            <DetailScrollView onRefresh={query.refetch}>
              <Gallery
                photoKeys={details?.photoKeys ?? [listing.coverKey]}
                blurhash={listing.coverBlurhash}
              />
              <DetailBody>
                <StatusNotice status={listing.status} reason={details?.hiddenReason} />
                <ListingHeadline listing={listing} />
                {details ? (
                  <ListingSections listing={details} isSeller={isSeller} />
                ) : (
                  <MissingDataState query={query} skeleton={<RowSkeleton />} />
                )}
              </DetailBody>
            </DetailScrollView>
            {isSeller ? <SellerActionBar listing={listing} /> : <BuyerActionBar listingId={id} />}
          </>
        )}
      </DetailView>
    </Screen>
  );
}
