import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSync, useSyncState } from "@/contexts/SyncContext";

/** Tells the member about each conflict and refusal, one at a time, on whichever screen is open. */
export function SyncNotices(): ReactElement | null {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const sync = useSync();
  const notice = useSyncState((state) => state.notices.at(0));
  if (!sync || !notice) return null;

  const { id, type, name, copy } = notice;
  const dismissNotice = (): void => sync.dismissNotice(id);

  function openTrip(tripId: string): void {
    dismissNotice();
    navigation.navigate("TripEditor", { tripId });
  }

  return (
    <Sheet key={id} isOpen title={t(`notices.${type}.title`)} onClose={dismissNotice}>
      <Text color="textSecondary">
        {t(`notices.${type}.message`, { name, copyName: copy?.name })}
      </Text>
      {copy && <Button label={t("openCopy")} onPress={() => openTrip(copy.id)} />}
      <Button
        label={t("acknowledge")}
        variant={copy ? "secondary" : "primary"}
        onPress={dismissNotice}
      />
    </Sheet>
  );
}
