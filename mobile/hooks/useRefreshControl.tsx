import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useIsOnline } from "./useIsOnline";
import { useErrorToast } from "./useOverlays";
import { useTheme } from "./useTheme";

/** The shape of a query's `refetch`, which reports a failure in its result. */
export type Refresh = () => Promise<{ error: Error | null } | void> | void;

/** Returns a pull-to-refresh control that spins for a pull only, not for a background refetch. */
export function useRefreshControl(
  onRefresh: Refresh | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh(): Promise<void> {
    if (!isOnline) return;
    setIsRefreshing(true);
    const result = await onRefresh?.();
    setIsRefreshing(false);
    if (result?.error) showErrorToast(result.error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
