import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { Place } from "@/lib/places/types";

interface ReviewButtonProps extends Pick<ButtonProps, "variant" | "isExpanded"> {
  place: Place;
}

export function ReviewButton({ place, ...buttonProps }: ReviewButtonProps): ReactElement {
  const { t } = useTranslation("places");
  const navigation = useNavigation();
  const openEditor = useMemberAction(() =>
    navigation.navigate("ReviewEditor", { placeId: place.id }),
  );
  return (
    <Button
      icon="create-outline"
      label={t(place.ownReview ? "reviews.edit" : "reviews.write")}
      onPress={openEditor}
      {...buttonProps}
    />
  );
}
