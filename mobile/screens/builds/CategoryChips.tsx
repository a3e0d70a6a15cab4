import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import type { Schemas } from "@/lib/api/types";
import { BUILD_CATEGORIES, BUILD_CATEGORY_ICONS } from "@/lib/builds/categories";

interface CategoryChipsProps {
  /** Undefined for all categories. */
  value: Schemas["BuildCategory"] | undefined;
  onChange: (category: Schemas["BuildCategory"] | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation("builds");
  return (
    <ChipRow>
      <Chip
        label={t("feed.allCategories")}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {BUILD_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          icon={BUILD_CATEGORY_ICONS[category]}
          isSelected={category === value}
          onPress={() => onChange(category === value ? undefined : category)}
        />
      ))}
    </ChipRow>
  );
}
