import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import type { CalendarDate, DateRange } from "@/lib/format/calendarDate";

import { DateRangeSheet } from "./DateRangeSheet";
import { Field } from "./Field";
import { SelectButton } from "./SelectButton";

interface DateRangePickerProps {
  label: string;
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
  minDate?: CalendarDate;
  hint?: string;
  error?: string;
}

export function DateRangePicker({
  label,
  value,
  onChange,
  minDate,
  hint,
  error,
}: DateRangePickerProps): ReactElement {
  const { t } = useTranslation("common");
  const { formatDateRange } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectRange(range: DateRange | null): void {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        value={value ? formatDateRange(value.start, value.end) : undefined}
        placeholder={t("calendar.choose")}
        icon="calendar-outline"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          title={label}
          initialRange={value}
          minDate={minDate}
          onSelect={selectRange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
