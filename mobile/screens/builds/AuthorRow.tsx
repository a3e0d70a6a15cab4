import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { MemberRow } from "@/components/ui/MemberRow";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

interface AuthorRowProps {
  item: Schemas["BuildSummary"] | Schemas["Answer"];
  trailing: ReactNode;
}

export function AuthorRow({ item, trailing }: AuthorRowProps): ReactElement {
  const { formatRelativeTime } = useFormat();
  const navigation = useNavigation();
  return (
    <MemberRow
      user={item.author}
      subtitle={formatRelativeTime(item.createdAt)}
      trailing={trailing}
      onPress={() => navigation.navigate("MemberProfile", { id: item.authorId })}
    />
  );
}
