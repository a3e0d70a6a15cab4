import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { BuildsScreen } from "@/screens/builds/BuildsScreen";
import { EventsScreen } from "@/screens/events/calendar/EventsScreen";
import { MarketScreen } from "@/screens/market/feed/MarketScreen";
import { MapScreen } from "@/screens/places/map/MapScreen";
import { OwnProfileScreen } from "@/screens/profile/OwnProfileScreen";

import { TabBar } from "./TabBar";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Builds" component={BuildsScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Market" component={MarketScreen} />
      <Tab.Screen name="Profile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
