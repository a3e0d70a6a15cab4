import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountryPicker } from "@/components/forms/CountryPicker";
import { Field } from "@/components/forms/Field";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { EVENT_KIND_ICONS, EVENT_KINDS } from "@/lib/events/kinds";
import type { EventFilters } from "@/lib/events/selection";

interface EventFilterSheetProps {
  isOpen: boolean;
  value: EventFilters;
  onApply: (filters: EventFilters) => void;
  onClose: () => void;
}

export function EventFilterSheet(props: EventFilterSheetProps): ReactElement {
  const { t } = useTranslation("events");
  return (
    <FilterSheet<EventFilters> {...props} defaultValue={{}}>
      {(draft, updateDraft) => (
        <>
          <Field label={t("fields.kind")}>
            <ChipRow isWrapped>
              <Chip
                label={t("filters.allKinds")}
                isSelected={!draft.kind}
                onPress={() => updateDraft({ kind: undefined })}
              />
              {EVENT_KINDS.map((kind) => (
                <Chip
                  key={kind}
                  label={t(`kinds.${kind}`)}
                  icon={EVENT_KIND_ICONS[kind]}
                  isSelected={draft.kind === kind}
                  onPress={() => updateDraft({ kind })}
                />
              ))}
            </ChipRow>
          </Field>
          <CountryPicker
            label={t("fields.country")}
            anyLabel={t("filters.allCountries")}
            value={draft.country}
            onChange={(country) => updateDraft({ country })}
          />
          <SwitchRow
            label={t("filters.past")}
            description={t("filters.pastHint")}
            value={draft.past ?? false}
            onChange={(isIncluded) => updateDraft({ past: isIncluded || undefined })}
          />
        </>
      )}
    </FilterSheet>
  );
}
