import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { BuildsTab } from "@/screens/builds/routes";
import { EventsTab } from "@/screens/events/routes";
import { MarketTab } from "@/screens/market/routes";
import { MapTab } from "@/screens/places/routes";
import { ProfileTab } from "@/screens/profile/routes";

import { TabBar } from "./TabBar";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Builds" component={BuildsTab} />
      <Tab.Screen name="Events" component={EventsTab} />
      <Tab.Screen name="Map" component={MapTab} />
      <Tab.Screen name="Market" component={MarketTab} />
      <Tab.Screen name="Profile" component={ProfileTab} />
    </Tab.Navigator>
  );
}
