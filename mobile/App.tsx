import type { ComponentType } from "react";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { OverlayProvider } from "@/components/ui/OverlayProvider";
import { AccountProviders } from "@/contexts/AccountProviders";
import { AppProviders } from "@/contexts/AppProviders";
import type { AppServices } from "@/lib/services";
import { NavigationProvider } from "@/navigation/NavigationProvider";
import { RootNavigator } from "@/navigation/RootNavigator";
import { MemberPrompts } from "@/screens/auth/MemberPrompts";

/** Returns the root component of an app that runs on `services`. */
export function createApp(services: AppServices): ComponentType {
  return function App() {
    return (
      <AppProviders services={services}>
        <ErrorBoundary>
          <NavigationProvider>
            <AccountProviders>
              <OverlayProvider>
                <RootNavigator />
                <MemberPrompts />
                <SyncNotices />
              </OverlayProvider>
            </AccountProviders>
          </NavigationProvider>
        </ErrorBoundary>
      </AppProviders>
    );
  };
}
