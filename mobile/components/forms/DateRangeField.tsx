import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { CalendarDate } from "@/lib/format/calendarDate";

import { DateRangePicker } from "./DateRangePicker";
import type { ControlledFieldProps } from "./types";

interface DateRangeFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  minDate?: CalendarDate;
}

/** The field's value is a `DateRange`, or null. */
export function DateRangeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: DateRangeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateRangePicker
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
