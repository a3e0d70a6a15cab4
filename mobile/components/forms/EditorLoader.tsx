import { useState, type ReactElement } from "react";

import { DetailBody } from "@/components/ui/DetailScrollView";
import { DetailView } from "@/components/ui/DetailView";
import type { QueryStatus } from "@/components/ui/QueryStates";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { radii } from "@/constants/theme";

interface EditorLoaderProps<Item> {
  title: string;
  query: QueryStatus & { data: Item | undefined };
  children: (item: Item) => ReactElement;
}

/** Shows a query's states until the item to edit has loaded. A later refetch never unmounts the form. */
export function EditorLoader<Item extends object>({
  title,
  query,
  children,
}: EditorLoaderProps<Item>): ReactElement {
  const [item, setItem] = useState<Item>();
  // A save sends every field, so starting from a stale cache entry would undo newer edits.
  if (!item && query.data && !query.isFetching) setItem(query.data);
  if (item) return children(item);

  const skeleton = (
    <DetailBody>
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={280} radius={radii.card} />
    </DetailBody>
  );
  return (
    <Screen>
      <ScreenHeader isModal title={title} />
      <DetailView<Item> query={{ ...query, data: undefined }} skeleton={skeleton}>
        {children}
      </DetailView>
    </Screen>
  );
}
