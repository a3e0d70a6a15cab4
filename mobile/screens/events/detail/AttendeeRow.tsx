import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MemberRow } from "@/components/ui/MemberRow";
import type { Schemas } from "@/lib/api/types";

export function AttendeeRow({ user }: { user: Schemas["UserSummary"] }): ReactElement {
  const navigation = useNavigation();
  return (
    <MemberRow user={user} onPress={() => navigation.navigate("MemberProfile", { id: user.id })} />
  );
}
