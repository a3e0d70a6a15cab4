import type { PropsWithChildren, ReactElement } from "react";

import { useAccountRefresh } from "@/hooks/useAccountRefresh";

/** Mounts the providers whose state belongs to the current `AccountScope`. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement {
  useAccountRefresh();
  return <>{children}</>;
}
