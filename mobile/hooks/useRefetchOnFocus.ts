import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useCallback } from "react";

/** Refetches the queries under `queryKey`, which must be a constant, whenever the screen appears. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
