import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** The props of every react-hook-form field. `Output` is the form's value after validation. */
export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
