import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormCard } from "@/components/forms/FormCard";
import { NumberField } from "@/components/forms/NumberField";
import { spacing } from "@/constants/theme";

import type { ListingFormHandle } from "./useListingForm";

export function VehicleFields({ control }: Pick<ListingFormHandle, "control">): ReactElement {
  const { t } = useTranslation("market");
  const fieldProps = { control, isInteger: true, style: styles.field };
  return (
    <FormCard title={t("editor.vehicle")}>
      <View style={styles.grid}>
        <NumberField {...fieldProps} name="year" label={t("fields.year")} />
        <NumberField {...fieldProps} name="mileageKm" label={t("fields.mileage")} unit="km" />
        <NumberField {...fieldProps} name="seatCount" label={t("fields.seats")} />
        <NumberField {...fieldProps} name="berthCount" label={t("fields.berths")} />
      </View>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gap, rowGap: spacing.card },
  field: { flexBasis: "40%", flexGrow: 1 },
});
