import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { DetailView } from "@/components/ui/DetailView";
import { MenuButton } from "@/components/ui/MenuButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/theme";
import type { SheetAction } from "@/contexts/OverlayContext";
import { useAccount } from "@/hooks/useAccount";
import { useBlocking } from "@/hooks/useBlocking";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useOpenConversation } from "@/hooks/useOpenConversation";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { ProfileContentList } from "./ProfileContentList";
import { AVATAR_SIZE, ProfileSummary } from "./ProfileSummary";
import { useUser } from "./useUser";

export function MemberProfileScreen({ route }: ScreenProps<"MemberProfile">): ReactElement {
  const { t } = useTranslation("profile");
  const { id } = route.params;
  const query = useUser(id);
  const isOwn = useAccount()?.id === id;

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        actions={query.data && !isOwn && <MemberMenuButton user={query.data} />}
      />
      <DetailView query={query} skeleton={<ProfileSkeleton />}>
        {(user) =>
          user.isBlocked ? (
            <BlockedProfile user={user} />
          ) : (
            <ProfileContentList userId={id} isOwn={isOwn} onRefresh={query.refetch}>
              <ProfileSummary profile={user} counts={user}>
                {!isOwn && user.status === "active" && <MessageButton userId={id} />}
              </ProfileSummary>
            </ProfileContentList>
          )
        }
      </DetailView>
    </Screen>
  );
}

function MessageButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation("profile");
  const isOnline = useIsOnline();
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <Button
      isExpanded
      icon="chatbubble-ellipses-outline"
      label={t("message")}
      disabled={!isOnline}
      isLoading={isOpening}
      onPress={() => openConversation({ userId })}
    />
  );
}

function MemberMenuButton({ user }: { user: Schemas["User"] }): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const navigation = useNavigation();
  const reportUser = useMemberAction(() =>
    navigation.navigate("Report", { targetType: "user", targetId: user.id }),
  );
  const blockUser = useMemberAction(useBlocking().blockUser, { isPrivate: true });
  const actions: SheetAction[] = [
    { icon: "flag-outline", label: t("common:actions.report"), onPress: reportUser },
  ];
  if (!user.isBlocked) {
    actions.push({
      icon: "ban-outline",
      label: t("block.action"),
      isDestructive: true,
      onPress: () => blockUser(user),
    });
  }

  return <MenuButton actions={actions} />;
}

function BlockedProfile({ user }: { user: Schemas["User"] }): ReactElement {
  const { t } = useTranslation("profile");
  const { unblockUser } = useBlocking();
  return (
    <DetailScrollView>
      <DetailBody>
        <ProfileSummary profile={user} counts={user} />
        <Notice
          tone="warning"
          icon="ban-outline"
          title={t("block.notice")}
          action={{ label: t("block.undo"), onPress: () => unblockUser(user) }}
        />
      </DetailBody>
    </DetailScrollView>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <DetailBody>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />
        <Skeleton width={160} height={26} />
        <Skeleton width={220} height={18} />
      </View>
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={50} radius={radii.button} />
      <Skeleton height={220} radius={radii.card} />
    </DetailBody>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: "center", gap: spacing.gap } });
