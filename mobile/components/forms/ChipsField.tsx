import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import type { Option } from "@/components/ui/types";

import { Field } from "./Field";
import type { ControlledFieldProps } from "./types";

interface ChipsFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  options: readonly Option<unknown>[];
}

/** Selects several options if the field's value is an array, and otherwise one. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChipsFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value];

  function selectValue(value: unknown): void {
    if (!isMultiple) field.onChange(value);
    else if (selectedValues.includes(value))
      field.onChange(selectedValues.filter((other) => other !== value));
    else field.onChange([...selectedValues, value]);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow isWrapped>
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
