import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import { useErrorToast } from "@/hooks/useOverlays";
import { eventKeys, setAttendance } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import { reloadLists, updateListItem } from "@/lib/query/pages";

/** The mutation takes the new attendance, or null to remove it. */
export function useAttendance(
  id: string,
): UseMutationResult<Schemas["Event"], Error, Schemas["Attendance"] | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (attendance) => setAttendance(api, id, attendance),
    onSuccess: async (event) => {
      const { attendeeCount, ownAttendance } = event;
      await queryClient.cancelQueries({ queryKey: eventKeys.detail(id) });
      queryClient.setQueryData(eventKeys.detail(id), event);
      updateListItem<Schemas["EventSummary"]>(queryClient, eventKeys.lists, id, {
        attendeeCount,
        ownAttendance,
      });
      reloadLists(queryClient, eventKeys.attendees(id));
    },
    onError: (error) => showErrorToast(error),
  });
}
