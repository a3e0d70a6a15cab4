import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { CountryPicker } from "./CountryPicker";
import type { ControlledFieldProps } from "./types";

export function CountryField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <CountryPicker
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
