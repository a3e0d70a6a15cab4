import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { useLatestCallback } from "./useLatestCallback";

/** Replaces the action of Android's back button while the component is mounted. The latest mount wins. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useLatestCallback(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBack);
    return () => subscription.remove();
  }, [handleBack]);
}
