import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface FilterSheetProps<Filters> {
  isOpen: boolean;
  value: Filters;
  defaultValue: Filters;
  /** Apply is disabled while this returns false. */
  isValid?: (draft: Filters) => boolean;
  onApply: (filters: Filters) => void;
  onClose: () => void;
  children: (draft: Filters, updateDraft: (changes: Partial<Filters>) => void) => ReactNode;
}

/** Edits a draft of `value`. Apply and Clear also close the sheet; closing alone discards the draft. */
export function FilterSheet<Filters extends object>({
  isOpen,
  value,
  defaultValue,
  isValid,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Filters>): ReactElement {
  const { t } = useTranslation("common");
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const draft = { ...value, ...changes };

  function closeSheet(): void {
    setChanges({});
    onClose();
  }

  function applyFilters(filters: Filters): void {
    onApply(filters);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t("filters.title")}
      onClose={closeSheet}
      footer={
        <>
          <Button
            isExpanded
            label={t("actions.clear")}
            variant="secondary"
            onPress={() => applyFilters(defaultValue)}
          />
          <Button
            isExpanded
            label={t("actions.apply")}
            disabled={isValid?.(draft) === false}
            onPress={() => applyFilters(draft)}
          />
        </>
      }
    >
      {children(draft, (nextChanges) => setChanges((current) => ({ ...current, ...nextChanges })))}
    </Sheet>
  );
}
