import type { Schemas } from "@/lib/api/types";

export const VAN_TYPE_ICONS = {
  diy: "mci:van-utility",
  factory: "mci:rv-truck",
  caravan: "mci:caravan",
  offroad: "mci:car-lifted-pickup",
  other: "mci:van-passenger",
} as const satisfies Record<Schemas["VanType"], string>;

export const VAN_TYPES = Object.keys(VAN_TYPE_ICONS) as Schemas["VanType"][];
