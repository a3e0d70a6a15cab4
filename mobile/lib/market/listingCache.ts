import type { QueryClient } from "@tanstack/react-query";

import { conversationKeys } from "@/lib/api/conversations";
import { listingKeys } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";
import { userKeys } from "@/lib/api/users";
import { reloadLists, updateListItems } from "@/lib/query/pages";

export function storeListing(queryClient: QueryClient, listing: Schemas["Listing"]): void {
  const queryKey = listingKeys.detail(listing.id);
  // A response that is already in flight predates this change.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, listing);
  refetchDependentQueries(queryClient);
}

export function removeListing(queryClient: QueryClient, id: string): void {
  queryClient.removeQueries({ queryKey: listingKeys.detail(id) });
  updateListItems<Schemas["ListingSummary"]>(queryClient, listingKeys.lists, (listings) =>
    listings.filter((listing) => listing.id !== id),
  );
  refetchDependentQueries(queryClient);
}

function refetchDependentQueries(queryClient: QueryClient): void {
  reloadLists(queryClient, listingKeys.lists);
  void queryClient.invalidateQueries({ queryKey: conversationKeys.all });
  void queryClient.invalidateQueries({ queryKey: userKeys.all });
}
