import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  /** Appended to the label in parentheses. */
  unit?: string;
  isInteger?: boolean;
}

/** The value stays the typed text, which `createOptionalNumberSchema` parses. */
export function NumberField<Values extends FieldValues, Output>({
  label,
  unit,
  isInteger = false,
  ...props
}: NumberFieldProps<Values, Output>): ReactElement {
  return (
    <TextField
      label={unit ? `${label} (${unit})` : label}
      inputMode={isInteger ? "numeric" : "decimal"}
      enterKeyHint="done"
      {...props}
    />
  );
}
