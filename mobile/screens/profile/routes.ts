import { View } from "react-native";

import type { AreaRoutes } from "@/navigation/types";

export type ProfileParams = {
  MemberProfile: { id: string };
  ProfileEditor: undefined;
  Submissions: undefined;
  Settings: undefined;
  BlockedMembers: undefined;
  Credits: undefined;
};

export const ProfileTab = View;

export const profileRoutes: AreaRoutes = {};
