import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/ServicesContext";
import { useSync } from "@/contexts/SyncContext";
import { useApi } from "@/hooks/useApi";
import { useToast } from "@/hooks/useOverlays";
import { describePosition } from "@/lib/api/geocoding";
import {
  GpxImportError,
  type GpxPoint,
  MAX_GPX_MEGABYTES,
  readGpxDocument,
} from "@/lib/trips/gpxImport";
import type { Stop } from "@/lib/trips/trip";

/** Picks a GPX file, saves it as a trip and opens that trip. */
export function useGpxImport(): { importGpx: () => void; isImporting: boolean } {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const { sharing } = useServices();
  const api = useApi();
  const sync = useSync();
  const showToast = useToast();

  async function labelPoint({ name, ...position }: GpxPoint): Promise<Stop> {
    const label = name ?? (await describePosition(api, position)).label;
    return { ...position, label, refType: "pin" };
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const document = await sharing.pickDocument();
      if (!document || !sync) return;
      const { name, points, ...importReport } = await readGpxDocument(document);
      const tripId = sync.createTrip(name, await Promise.all(points.map(labelPoint)));
      navigation.navigate("TripEditor", { tripId, importReport });
    },
    onError: (error) => {
      const code = error instanceof GpxImportError ? error.code : "unreadable";
      showToast({
        message: t(`import.errors.${code}`, { limit: MAX_GPX_MEGABYTES }),
        tone: "danger",
      });
    },
  });

  return { importGpx: mutate, isImporting: isPending };
}
