import { useServices } from "@/contexts/ServicesContext";

import { useErrorToast } from "./useOverlays";

type SharedResource = "builds" | "events" | "places" | "listings";

/** Returns a function that shares the address of an item's preview page. */
export function useShareLink(): (resource: SharedResource, id: string, title: string) => void {
  const { apiUrl, sharing } = useServices();
  const showErrorToast = useErrorToast();
  return (resource, id, title) => {
    sharing.shareLink({ title, url: `${apiUrl}/share/${resource}/${id}` }).catch(showErrorToast);
  };
}
