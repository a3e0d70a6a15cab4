import type { AreaRoutes } from "@/navigation/types";

import { BlockedMembersScreen } from "./BlockedMembersScreen";
import { CreditsScreen } from "./CreditsScreen";
import { MemberProfileScreen } from "./MemberProfileScreen";
import { ProfileEditorScreen } from "./ProfileEditorScreen";
import { SettingsScreen } from "./SettingsScreen";

export type ProfileParams = {
  MemberProfile: { id: string };
  ProfileEditor: undefined;
  Settings: undefined;
  BlockedMembers: undefined;
  Credits: undefined;
};

export const profileRoutes: AreaRoutes<keyof ProfileParams> = {
  MemberProfile: { component: MemberProfileScreen, path: "members/:id" },
  ProfileEditor: { component: ProfileEditorScreen, options: { animation: "slide_from_bottom" } },
  Settings: { component: SettingsScreen, path: "settings" },
  BlockedMembers: { component: BlockedMembersScreen },
  Credits: { component: CreditsScreen },
};
