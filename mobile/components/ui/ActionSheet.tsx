import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ActionSheetOptions } from "@/contexts/OverlayContext";

import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface ActionSheetProps {
  /** Null while the sheet is closed. */
  options: ActionSheetOptions | null;
  onClose: () => void;
}

export function ActionSheet({ options, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation("common");

  function closeSheet(callback: (() => void) | undefined): void {
    onClose();
    callback?.();
  }

  return (
    <Sheet
      isOpen={options !== null}
      title={options?.title ?? t("options")}
      onClose={() => closeSheet(options?.onCancel)}
    >
      <View>
        {options?.actions.map(({ label, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            trailing={null}
            onPress={() => closeSheet(onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}
