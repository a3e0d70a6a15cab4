import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useSetting } from "@/hooks/useSetting";
import { LANGUAGE_NAMES, LANGUAGES } from "@/lib/i18n/languages";

const APPEARANCES = ["dark", "light", "system"] as const;
const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation("settings");
  const { settings$ } = useAppStores();
  const appearance = useSetting("appearance");
  const language = useSetting("language");

  return (
    <>
      <Section title={t("appearance.title")}>
        <SegmentedControl
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onChange={(value) => settings$.appearance.set(value)}
        />
      </Section>
      <Section title={t("language.title")}>
        <ChipRow isWrapped>
          {LANGUAGE_CHOICES.map((choice) => (
            <Chip
              key={choice}
              label={choice === "system" ? t("language.system") : LANGUAGE_NAMES[choice]}
              isSelected={choice === language}
              onPress={() => settings$.language.set(choice)}
            />
          ))}
        </ChipRow>
      </Section>
    </>
  );
}
