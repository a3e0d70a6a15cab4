import type { ReactElement } from "react";

import { useMemberAction } from "@/hooks/useMemberAction";
import type { Schemas } from "@/lib/api/types";

import { ActionBar } from "./ActionBar";
import { Button } from "./Button";

interface SubmissionBarProps {
  status: Schemas["SubmissionStatus"];
  editLabel: string;
  onEdit: () => void;
}

/** The main action of a pending or rejected item, which only its submitter and moderators see. */
export function SubmissionBar({ status, editLabel, onEdit }: SubmissionBarProps): ReactElement {
  const editSubmission = useMemberAction(onEdit);
  return (
    <ActionBar>
      <Button
        isExpanded
        label={editLabel}
        icon="create-outline"
        variant={status === "rejected" ? "primary" : "secondary"}
        onPress={editSubmission}
      />
    </ActionBar>
  );
}
