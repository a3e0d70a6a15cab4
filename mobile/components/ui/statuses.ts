import type { Schemas } from "@/lib/api/types";

import type { IconName } from "./Icon";
import type { Tone } from "./tones";

export type ItemStatus =
  Schemas["ContentStatus"] | Schemas["SubmissionStatus"] | Schemas["ListingStatus"];

export const statusAppearances = {
  pending: { tone: "warning", icon: "time-outline" },
  rejected: { tone: "danger", icon: "close-circle-outline" },
  hidden: { tone: "danger", icon: "eye-off-outline" },
  sold: { tone: "neutral", icon: "checkmark-done" },
  rented: { tone: "neutral", icon: "key-outline" },
} as const satisfies Partial<Record<ItemStatus, { tone: Tone; icon: IconName }>>;
