import { createContext, type PropsWithChildren, type ReactElement, useMemo } from "react";

import { useAccountScope } from "@/hooks/useAccountScope";
import { useSignOutHandler } from "@/hooks/useSignOutHandler";
import { createPlaceStores, type PlaceStores } from "@/state/placeStores";

import { useAppStores } from "./AppStoresContext";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const PlacesContext = createContext<PlaceStores | null>(null);

export function PlacesProvider({ children }: PropsWithChildren): ReactElement {
  const scope = useAccountScope();
  const { files } = useServices();
  const { isOnline$ } = useAppStores().connectivity;
  const stores = useMemo(
    () => createPlaceStores(scope, files, () => isOnline$.peek()),
    [scope, files, isOnline$],
  );
  useSignOutHandler(stores);
  return <PlacesContext value={stores}>{children}</PlacesContext>;
}

export function usePlaceStores(): PlaceStores {
  return useRequiredContext(PlacesContext, "PlacesContext");
}
