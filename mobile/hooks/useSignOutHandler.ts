import { useEffect } from "react";

import { useAppStores } from "@/contexts/AppStoresContext";
import type { SignOutHandler } from "@/state/appStores";

export function useSignOutHandler(handler: SignOutHandler): void {
  const { signOutHandlers } = useAppStores();
  useEffect(() => {
    signOutHandlers.add(handler);
    return () => void signOutHandlers.delete(handler);
  }, [signOutHandlers, handler]);
}
