import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { spacing } from "@/constants/theme";
import { usePlaceStores } from "@/contexts/PlacesContext";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRegionDownload } from "@/hooks/useOfflineRegions";
import { useConfirm, useErrorToast } from "@/hooks/useOverlays";
import type { OfflineRegion } from "@/state/offlineRegions";

const BYTES_PER_MEGABYTE = 1_000_000;

interface OfflineRegionRowProps {
  title: string;
  /** Update downloads its `definition`. */
  region: OfflineRegion;
  /** The trip's route has left the downloaded corridor. */
  isOutdated?: boolean;
}

/** Shows a region's size with its progress or date, and stops, updates or removes it. */
export function OfflineRegionRow({
  title,
  region,
  isOutdated = false,
}: OfflineRegionRowProps): ReactElement {
  const { t } = useTranslation(["offline", "common"]);
  const { formatNumber, formatTimestampDate } = useFormat();
  const { offlineRegions } = usePlaceStores();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const downloadRegion = useRegionDownload();
  const { definition, downloadedAt, placeCount, byteCount, progress } = region;
  // Rounded up to one decimal, so that only an empty region shows zero.
  const megabytes = Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10;
  const size = t("size", {
    count: placeCount,
    places: formatNumber(placeCount),
    megabytes: formatNumber(megabytes, { maximumFractionDigits: 1 }),
  });

  async function confirmRemoval(): Promise<void> {
    const options = {
      title: t("removal.title"),
      message: t("removal.message"),
      confirmLabel: t("common:actions.remove"),
      isDestructive: true,
    };
    if (await confirm(options))
      await offlineRegions.removeRegion(definition.id).catch(showErrorToast);
  }

  if (progress !== undefined) {
    const status = t("status.downloading", {
      percentage: formatNumber(progress, { style: "percent" }),
    });
    return (
      <View style={styles.download}>
        <ListRow
          icon="cloud-download-outline"
          title={title}
          subtitle={`${size}\n${status}`}
          trailing={
            <View style={styles.actions}>
              <IconButton
                icon="stop-circle-outline"
                label={t("stop", { title })}
                onPress={() => offlineRegions.stopDownload(definition.id)}
              />
            </View>
          }
        />
        <ProgressBar progress={progress} label={title} />
      </View>
    );
  }

  const isCurrent = downloadedAt !== undefined && !isOutdated;
  const status = isCurrent
    ? t("status.downloaded", { date: formatTimestampDate(downloadedAt) })
    : t(downloadedAt ? "status.outdated" : "status.incomplete");
  return (
    <ListRow
      leading={
        <Icon
          name={isCurrent ? "checkmark-circle" : "alert-circle"}
          size={22}
          color={isCurrent ? "success" : "warning"}
        />
      }
      title={title}
      subtitle={`${size}\n${status}`}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon={downloadedAt ? "refresh" : "cloud-download-outline"}
            color="accent"
            label={t(downloadedAt ? "update" : "resume", { title })}
            disabled={!isOnline}
            onPress={() => downloadRegion(definition)}
          />
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t("remove", { title })}
            onPress={confirmRemoval}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  download: { paddingBottom: spacing.gap },
  actions: { flexDirection: "row", marginRight: -spacing.sm },
});
