import { useQuery } from "@tanstack/react-query";

import { useAppStores } from "@/contexts/AppStoresContext";
import type { RemotePhoto } from "@/lib/photos/photoCache";

import { useApi } from "./useApi";

/**
 * Returns the address of `photo`: at once if it is cached, else after its download, which waits for
 * a connection and is cancelled when no component shows the photo any more.
 */
export function useCachedPhoto(photo: RemotePhoto): string | undefined {
  const api = useApi();
  const { photoCache } = useAppStores();
  const { data: uri } = useQuery({
    queryKey: ["photos", photo],
    queryFn: ({ signal }) => photoCache.loadPhoto(api, photo, signal),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return uri ?? photoCache.findPhotoUri(photo);
}
