import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuButton } from "@/components/ui/MenuButton";
import { useBlocking } from "@/hooks/useBlocking";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { Schemas } from "@/lib/api/types";

interface ConversationMenuProps {
  conversationId: string;
  member: Schemas["UserSummary"];
}

export function ConversationMenu({ conversationId, member }: ConversationMenuProps): ReactElement {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const { blockUser } = useBlocking();
  const reportMember = useMemberAction(() =>
    navigation.navigate("Report", { targetType: "user", targetId: member.id, conversationId }),
  );

  async function blockMember(): Promise<void> {
    if ((await blockUser(member)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <MenuButton
      actions={[
        {
          icon: "person-outline",
          label: t("menu.profile"),
          onPress: () => navigation.navigate("MemberProfile", { id: member.id }),
        },
        { icon: "flag-outline", label: t("menu.report"), onPress: reportMember },
        {
          icon: "ban-outline",
          label: t("menu.block"),
          isDestructive: true,
          onPress: () => void blockMember(),
        },
      ]}
    />
  );
}
