import { useSelector } from "@legendapp/state/react";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import { useAppStores } from "@/contexts/AppStoresContext";
import { useAccount } from "@/hooks/useAccount";
import { ProfileSetupScreen } from "@/screens/auth/ProfileSetupScreen";
import { SignInCodeScreen } from "@/screens/auth/SignInCodeScreen";
import { SignInEmailScreen } from "@/screens/auth/SignInEmailScreen";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";

import { areaRoutes } from "./routes";
import { Tabs } from "./Tabs";
import type { StackParams } from "./types";

const Stack = createNativeStackNavigator<StackParams>();

/**
 * A screen that is no longer declared leaves the stack, and an empty stack shows the first declared
 * one. A sign-in therefore returns to the screen that asked for it, and a sign-out to Welcome.
 */
export function RootNavigator(): ReactElement {
  const { state$ } = useAppStores().session;
  const account = useAccount();
  const isGuest = useSelector(() => state$.isGuest.get());
  const endedSessionCount = useSelector(() => state$.endedSessionCount.get());

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!account && !isGuest && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {account && !account.isProfileComplete && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {/* The key closes every screen of a session that has ended. */}
      <Stack.Group navigationKey={`session-${endedSessionCount}`}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(areaRoutes).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Group>
      {!account && (
        <Stack.Group>
          <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
