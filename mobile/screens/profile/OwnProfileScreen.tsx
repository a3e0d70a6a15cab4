import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { EmptyState } from "@/components/ui/EmptyState";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { SuspendedNotice } from "@/components/ui/SuspendedNotice";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAccount } from "@/hooks/useAccount";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { Schemas } from "@/lib/api/types";

import { ProfileContentList } from "./ProfileContentList";
import { ProfileMenu, type MemberRoute } from "./ProfileMenu";
import { ProfileSummary } from "./ProfileSummary";
import { useAccountActions } from "./useAccountActions";
import { useUser } from "./useUser";

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const account = useAccount();
  // The action belongs to this component because a sign-in remounts the ones below it.
  const openMemberRoute = useMemberAction((route: MemberRoute) => navigation.navigate(route), {
    isPrivate: true,
  });
  const menu = <ProfileMenu onOpenMemberRoute={openMemberRoute} />;

  return (
    <Screen>
      <TabHeader title={t("title")} />
      {account?.isProfileComplete ? (
        <AccountProfile account={account} menu={menu} />
      ) : (
        <GuestProfile menu={menu} />
      )}
    </Screen>
  );
}

interface AccountProfileProps {
  account: Schemas["Account"];
  menu: ReactElement;
}

function AccountProfile({ account, menu }: AccountProfileProps): ReactElement {
  const { t } = useTranslation(["profile", "settings"]);
  const navigation = useNavigation();
  const actions = useAccountActions();
  const user = useUser(account.id);

  return (
    <ProfileContentList userId={account.id} isOwn onRefresh={user.refetch}>
      <SuspendedNotice />
      <ProfileSummary profile={account} counts={user.data}>
        <Button
          isExpanded
          size="small"
          variant="secondary"
          icon="create-outline"
          label={t("edit")}
          onPress={() => navigation.navigate("ProfileEditor")}
        />
        <MenuButton label={t("settings:account")} actions={actions} />
      </ProfileSummary>
      {menu}
    </ProfileContentList>
  );
}

function GuestProfile({ menu }: { menu: ReactElement }): ReactElement {
  const { t } = useTranslation(["profile", "auth"]);
  const signIn = useMemberAction(() => {});
  return (
    <DetailScrollView>
      <DetailBody>
        <EmptyState
          icon="mci:van-utility"
          title={t("guest.title")}
          message={t("guest.message")}
          action={{ label: t("auth:signIn"), onPress: signIn }}
        />
        {menu}
      </DetailBody>
    </DetailScrollView>
  );
}
