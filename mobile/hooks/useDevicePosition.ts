import { useCallback, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Position } from "@/lib/geo/position";
import type { PositionResult } from "@/lib/services";

export type LocationFailure = Exclude<PositionResult["status"], "located">;

export interface DevicePosition {
  position: Position | undefined;
  failure: LocationFailure | undefined;
  /** True during `requestPosition`. */
  isLocating: boolean;
  /** Shows the permission prompt first, if the system still allows one. */
  requestPosition: () => Promise<PositionResult>;
  /** Never prompts. */
  refreshPosition: () => Promise<PositionResult>;
}

export function useDevicePosition(): DevicePosition {
  const { location } = useServices();
  const [result, setResult] = useState<PositionResult>();
  const [isLocating, setIsLocating] = useState(false);

  const refreshPosition = useCallback(async () => {
    const nextResult = await location.getPosition();
    setResult(nextResult);
    return nextResult;
  }, [location]);

  const requestPosition = useCallback(async () => {
    setIsLocating(true);
    try {
      await location.requestPermission();
      return await refreshPosition();
    } finally {
      setIsLocating(false);
    }
  }, [location, refreshPosition]);

  return {
    position: result?.status === "located" ? result.position : undefined,
    failure: result?.status === "located" ? undefined : result?.status,
    isLocating,
    requestPosition,
    refreshPosition,
  };
}
