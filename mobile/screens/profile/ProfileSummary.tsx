import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { VAN_TYPE_ICONS } from "@/constants/vanTypes";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

export const AVATAR_SIZE = 80;

const COUNTER_NAMES = ["buildCount", "acceptedAnswerCount", "listingCount"] as const;

interface ProfileSummaryProps {
  profile: Schemas["User"] | Schemas["Account"];
  /** Undefined until loaded. */
  counts: Record<(typeof COUNTER_NAMES)[number], number> | undefined;
}

/** `children` are the buttons below the counters. */
export function ProfileSummary({
  profile,
  counts,
  children,
}: PropsWithChildren<ProfileSummaryProps>): ReactElement {
  const { t } = useTranslation("profile");
  const { formatCountry, formatNumber, formatTimestampMonth } = useFormat();
  const { displayName, vanType, country, role, status, bio, createdAt } = profile;

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar user={profile} size={AVATAR_SIZE} />
        <View style={styles.centredBlock}>
          <Text role="heading" variant="title" style={styles.centredText}>
            {displayName}
          </Text>
          <Text variant="label" color="textSecondary" style={styles.centredText}>
            {t("memberSince", { month: formatTimestampMonth(createdAt) })}
          </Text>
        </View>
        <View style={styles.tags}>
          {vanType !== "other" && (
            <Tag tone="accent" icon={VAN_TYPE_ICONS[vanType]} label={t(`vanTypes.${vanType}`)} />
          )}
          {country ? <Tag icon="home-outline" label={formatCountry(country)} /> : null}
          {role === "moderator" && (
            <Tag tone="success" icon="shield-checkmark" label={t("moderator")} />
          )}
          {status === "suspended" && <Tag tone="danger" label={t("suspended")} />}
        </View>
        {bio ? <Text style={[styles.centredBlock, styles.centredText]}>{bio}</Text> : null}
      </View>
      <Card style={styles.counters}>
        {COUNTER_NAMES.map((name) => (
          <View key={name} accessible style={styles.counter}>
            <Text variant="section" color="accent">
              {counts ? formatNumber(counts[name]) : "–"}
            </Text>
            <Text variant="metadata" color="textSecondary" style={styles.centredText}>
              {t(`counters.${name}`, { count: counts?.[name] ?? 0 })}
            </Text>
          </View>
        ))}
      </Card>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap },
  identity: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xs },
  centredBlock: { maxWidth: "100%" },
  centredText: { textAlign: "center" },
  tags: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
  counters: { flexDirection: "row", paddingVertical: spacing.gap, paddingHorizontal: spacing.sm },
  counter: { flex: 1, alignItems: "center" },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
