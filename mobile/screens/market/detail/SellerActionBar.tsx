import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useApi } from "@/hooks/useApi";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMemberAction } from "@/hooks/useMemberAction";
import { updateListing } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";
import { storeListing } from "@/lib/market/listingCache";

export function SellerActionBar({ listing }: { listing: Schemas["ListingSummary"] }): ReactElement {
  const { t } = useTranslation("market");
  const api = useApi();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  const queryClient = useQueryClient();
  const { id, kind, status } = listing;
  const closedStatus = kind === "rental" ? "rented" : "sold";
  const nextStatus = status === "active" ? closedStatus : "active";

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => updateListing(api, id, { status: nextStatus }),
    onSuccess: (savedListing) => storeListing(queryClient, savedListing),
  });
  const changeStatus = useMemberAction(() => mutate());
  const openEditor = useMemberAction(() => navigation.navigate("ListingEditor", { id }));

  return (
    <ActionBar notice={error && <Notice tone="danger" message={getErrorText(error)} />}>
      <Button isExpanded variant="secondary" label={t("detail.edit")} onPress={openEditor} />
      {status !== "hidden" && (
        <Button
          isExpanded
          label={t(`detail.setStatus.${nextStatus}`)}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={changeStatus}
        />
      )}
    </ActionBar>
  );
}
