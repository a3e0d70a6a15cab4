import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, type AvatarUser } from "./Avatar";
import { ListRow, type ListRowProps } from "./ListRow";

interface MemberRowProps extends Pick<ListRowProps, "subtitle" | "trailing" | "onPress"> {
  /** Undefined for a deleted member. */
  user: AvatarUser | undefined;
}

export function MemberRow({ user, ...props }: MemberRowProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user?.displayName ?? t("deletedMember")}
      {...props}
    />
  );
}
