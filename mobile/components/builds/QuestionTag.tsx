import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui/Tag";
import type { Schemas } from "@/lib/api/types";

interface QuestionTagProps {
  build: Schemas["BuildSummary"];
  isOnPhoto?: boolean;
}

export function QuestionTag({ build, isOnPhoto }: QuestionTagProps): ReactElement | null {
  const { t } = useTranslation("builds");
  if (!build.isQuestion) return null;
  return build.acceptedAnswerId ? (
    <Tag label={t("tags.solved")} tone="success" icon="checkmark-circle" isOnPhoto={isOnPhoto} />
  ) : (
    <Tag label={t("tags.question")} tone="accent" icon="help-circle" isOnPhoto={isOnPhoto} />
  );
}
