import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { MemberRow } from "@/components/ui/MemberRow";
import { PagedList } from "@/components/ui/PagedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { AvatarRowSkeleton } from "@/components/ui/Skeletons";
import { useApi } from "@/hooks/useApi";
import { useBlocking } from "@/hooks/useBlocking";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { listBlockedUsers } from "@/lib/api/users";

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation(["settings", "profile"]);
  const navigation = useNavigation();
  const api = useApi();
  const { unblockUser } = useBlocking();
  const query = usePagedQuery({
    queryKey: ["blocks"],
    fetchPage: (cursor, signal) => listBlockedUsers(api, cursor, signal),
  });

  return (
    <Screen>
      <ScreenHeader title={t("blocked.title")} />
      <PagedList
        query={query}
        skeleton={<AvatarRowSkeleton />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t("blocked.emptyTitle")}
            message={t("blocked.emptyMessage")}
            action={{ label: t("blocked.emptyAction"), onPress: navigation.goBack }}
          />
        }
        renderItem={({ item }) => (
          <RowGroup>
            <MemberRow
              user={item}
              trailing={
                <Button
                  variant="ghost"
                  size="small"
                  label={t("profile:block.undo")}
                  onPress={() => unblockUser(item)}
                />
              }
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
