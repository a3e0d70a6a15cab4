import { useQueryClient } from "@tanstack/react-query";
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/hooks/useIsOnline";

import { EmptyState } from "./ui/EmptyState";
import { Screen } from "./ui/Screen";
import { StateScrollView } from "./ui/StateScrollView";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to mount its children afresh on the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation("navigation");
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function restartApp(): void {
    // A cached response may be the cause. Offline it could not be replaced, so it is kept.
    if (isOnline) queryClient.removeQueries();
    onRestart();
  }

  return (
    <Screen>
      <StateScrollView>
        <EmptyState
          icon="construct-outline"
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("crash.restart"), onPress: restartApp }}
        />
      </StateScrollView>
    </Screen>
  );
}
