import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAndroidBack } from "@/hooks/useAndroidBack";

/** Takes Android's back button while the Map tab is the focused screen. */
export function BackInterceptor({ onBack }: { onBack: () => void }): ReactElement | null {
  return useIsFocused() ? <BackListener onBack={onBack} /> : null;
}

function BackListener({ onBack }: { onBack: () => void }): null {
  useAndroidBack(onBack);
  return null;
}
