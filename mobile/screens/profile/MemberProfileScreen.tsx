import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { DetailView } from "@/components/ui/DetailView";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { useBlocking } from "@/hooks/useBlocking";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenConversation } from "@/hooks/useOpenConversation";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { MemberMenuButton } from "./MemberMenuButton";
import { ProfileContentList } from "./ProfileContentList";
import { ProfileSkeleton } from "./ProfileSkeleton";
import { ProfileSummary } from "./ProfileSummary";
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
