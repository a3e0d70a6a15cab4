import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { CharacterCounter } from "./CharacterCounter";
import { Field } from "./Field";
import { TextInput, type TextInputProps } from "./TextInput";
import type { ControlledFieldProps } from "./types";

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output>,
    Omit<TextInputProps, "value" | "onChangeText" | "style"> {
  /** Shows a counter of code points. Longer text is an error and is never cut, so a paste loses nothing. */
  maxLength?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxLength,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const counter = maxLength ? <CharacterCounter text={value} maxLength={maxLength} /> : null;
  return (
    <Field label={label} accessory={counter} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={hint}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
