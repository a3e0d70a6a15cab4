import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { OverlayProvider } from "@/components/ui/OverlayProvider";
import { AccountProviders } from "@/contexts/AccountProviders";
import { AppProviders } from "@/contexts/AppProviders";
import type { AppServices } from "@/lib/services";

const Stack = createNativeStackNavigator();

/** Renders `element` above an empty screen under the app's providers, without the other screens. */
export function renderScreen(element: ReactElement, services: AppServices) {
  return renderAsync(
    <AppProviders services={services}>
      <NavigationContainer initialState={{ routes: [{ name: "Previous" }, { name: "Subject" }] }}>
        <AccountProviders>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => null}</Stack.Screen>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </OverlayProvider>
        </AccountProviders>
      </NavigationContainer>
    </AppProviders>,
  );
}
