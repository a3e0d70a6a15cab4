import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/forms/Field";
import { SelectButton } from "@/components/forms/SelectButton";
import type { ControlledFieldProps } from "@/components/forms/types";
import type { Schemas } from "@/lib/api/types";
import { zoomLevels } from "@/lib/geo/camera";
import { formatPosition, type Position } from "@/lib/geo/position";

import { PositionPicker } from "./PositionPicker";
import { StaticMap } from "./StaticMap";

interface PositionFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  /** Where the picker opens while the field is empty. */
  mapCenter?: Position;
  onPick?: (location: Schemas["Location"]) => void;
}

/** The field's value is a `Position`, or null until one is picked. */
export function PositionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mapCenter,
  onPick,
}: PositionFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation("places");
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const position: Position | undefined = field.value ?? undefined;

  function pickLocation(location: Schemas["Location"]): void {
    field.onChange({ lat: location.lat, lon: location.lon });
    onPick?.(location);
  }

  return (
    <>
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <SelectButton
          label={label}
          value={position && formatPosition(position)}
          placeholder={t("editor.choosePosition")}
          icon="map-outline"
          hasError={fieldState.invalid}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {position && (
        <StaticMap position={position} name={formatPosition(position)} zoom={zoomLevels.area} />
      )}
      <PositionPicker
        isOpen={isPickerOpen}
        initialPosition={position ?? mapCenter}
        onPick={pickLocation}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
