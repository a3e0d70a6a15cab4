import type { IconName } from "@/components/ui/Icon";
import type { ListingKind } from "@/lib/market/kinds";

export const KIND_ICONS: Record<ListingKind, IconName> = {
  van: "mci:rv-truck",
  part: "construct-outline",
  gear: "bonfire-outline",
  rental: "key-outline",
};
