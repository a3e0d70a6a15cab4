import type { ReactElement, ReactNode } from "react";

import { hasErrorCode } from "@/lib/api/errors";

import { MissingDataState, RemovedState, type QueryStatus } from "./QueryStates";
import { DetailSkeleton } from "./Skeletons";
import { StateScrollView } from "./StateScrollView";

interface DetailViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  /** Passed to `children` until the query has data, such as the card that opened the screen. */
  fallbackData?: Data;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its removed, offline, error or loading state. Only a 404 hides cached data. */
export function DetailView<Data>({
  query,
  fallbackData,
  skeleton = <DetailSkeleton />,
  children,
}: DetailViewProps<Data>): ReactElement {
  const data = query.data ?? fallbackData;
  const isRemoved = hasErrorCode(query.error, "not_found");
  if (data !== undefined && !isRemoved) return <>{children(data)}</>;
  return (
    <StateScrollView>
      {isRemoved ? <RemovedState /> : <MissingDataState query={query} skeleton={skeleton} />}
    </StateScrollView>
  );
}
