import type { PropsWithChildren, ReactElement } from "react";

import { useAccountRefresh } from "@/hooks/useAccountRefresh";

import { ChatProvider } from "./ChatContext";
import { PlacesProvider } from "./PlacesContext";
import { SyncProvider } from "./SyncContext";

/** Mounts the providers whose state belongs to the current `AccountScope`. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement {
  useAccountRefresh();
  return (
    <SyncProvider>
      <PlacesProvider>
        <ChatProvider>{children}</ChatProvider>
      </PlacesProvider>
    </SyncProvider>
  );
}
