import { useState, type PropsWithChildren, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import type { AppServices } from "@/lib/services";
import { createAppStores } from "@/state/appStores";

import { AppStoresContext } from "./AppStoresContext";
import { LocaleProvider } from "./LocaleContext";
import { QueryProvider } from "./QueryProvider";
import { ServicesContext } from "./ServicesContext";

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <QueryProvider>
          <LocaleProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>{children}</KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </LocaleProvider>
        </QueryProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
