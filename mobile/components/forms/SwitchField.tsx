import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { SwitchRow } from "@/components/ui/SwitchRow";

import type { ControlledFieldProps } from "./types";

interface SwitchFieldProps<Values extends FieldValues, Output> extends Omit<
  ControlledFieldProps<Values, Output>,
  "hint"
> {
  description?: string;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: SwitchFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
