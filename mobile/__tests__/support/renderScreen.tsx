import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import type { ComponentType, ReactElement } from "react";

import { OverlayProvider } from "@/components/ui/OverlayProvider";
import { AccountProviders } from "@/contexts/AccountProviders";
import { AppProviders } from "@/contexts/AppProviders";
import type { AppServices } from "@/lib/services";

const Stack = createNativeStackNavigator();

/** Renders `navigator` under the app's providers, with `routes` as its initial stack. */
export function renderNavigator(
  navigator: ReactElement,
  routes: { name: string; params?: object }[],
  services: AppServices,
) {
  return renderAsync(
    <AppProviders services={services}>
      <NavigationContainer initialState={{ routes }}>
        <AccountProviders>
          <OverlayProvider>{navigator}</OverlayProvider>
        </AccountProviders>
      </NavigationContainer>
    </AppProviders>,
  );
}

/** Renders `element` above an empty screen under the app's providers, without the other screens. */
export function renderScreen(element: ReactElement, services: AppServices) {
  const Previous = () => null;
  const Subject = () => element;
  const routes = { Previous: { component: Previous }, Subject: { component: Subject } };
  return renderNavigator(
    <RouteStack routes={routes} />,
    [{ name: "Previous" }, { name: "Subject" }],
    services,
  );
}

/** A stack navigator with one screen for each entry of `routes`. */
export function RouteStack({ routes }: { routes: Record<string, { component: unknown }> }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(routes).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
