import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAccount } from "@/hooks/useAccount";

const MEMBER_ROWS = [
  { route: "Favourites", icon: "heart-outline" },
  { route: "Trips", icon: "mci:map-marker-path" },
  { route: "OfflineRegions", icon: "cloud-download-outline" },
  { route: "Submissions", icon: "paper-plane-outline" },
] as const;

export type MemberRoute = (typeof MEMBER_ROWS)[number]["route"];

export function ProfileMenu({
  onOpenMemberRoute,
}: {
  onOpenMemberRoute: (route: MemberRoute) => void;
}): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const isModerator = useAccount()?.role === "moderator";

  return (
    <RowGroup>
      {MEMBER_ROWS.map(({ route, icon }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`menu.${route}`)}
          onPress={() => onOpenMemberRoute(route)}
        />
      ))}
      <ListRow
        icon="settings-outline"
        title={t("menu.Settings")}
        onPress={() => navigation.navigate("Settings")}
      />
      {isModerator && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t("menu.Moderation")}
          onPress={() => navigation.navigate("Moderation")}
        />
      )}
    </RowGroup>
  );
}
