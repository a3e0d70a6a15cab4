import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { AuthParams } from "@/screens/auth/routes";
import type { BuildsParams } from "@/screens/builds/routes";
import type { EventsParams } from "@/screens/events/routes";
import type { MarketParams } from "@/screens/market/routes";
import type { MessagesParams } from "@/screens/messages/routes";
import type { ModerationParams } from "@/screens/moderation/routes";
import type { NotificationsParams } from "@/screens/notifications/routes";
import type { PlacesParams } from "@/screens/places/routes";
import type { ProfileParams } from "@/screens/profile/routes";
import type { TripsParams } from "@/screens/trips/routes";

export type TabParams = {
  Builds: undefined;
  Events: undefined;
  Map: undefined;
  Market: undefined;
  Profile: undefined;
};

export type AreaParams = BuildsParams &
  EventsParams &
  MarketParams &
  MessagesParams &
  ModerationParams &
  NotificationsParams &
  PlacesParams &
  ProfileParams &
  TripsParams;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  AreaParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** An area's screens in the root stack. */
export type AreaRoutes<Names extends keyof AreaParams> = {
  [Name in Names]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The deep-link path, such as `builds/:id`. */
    path?: string;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  // This declaration types `useNavigation()`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
