import type { PropsWithChildren, ReactElement } from "react";

import { useAccountRefresh } from "@/hooks/useAccountRefresh";

import { SyncProvider } from "./SyncContext";

/** Mounts the providers whose state belongs to the current `AccountScope`. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement {
  useAccountRefresh();
  return <SyncProvider>{children}</SyncProvider>;
}
