import { useEffect, useId, useRef } from "react";

import { useAppStores } from "@/contexts/AppStoresContext";

import { useAccount } from "./useAccount";

interface MemberActionOptions {
  /** The action affects no other member, so a suspended member may still use it. */
  isPrivate?: boolean;
}

/**
 * Wraps an action that needs an account. A guest gets the sign-in sheet, and the action runs after
 * the sign-in if its component is still mounted. A suspended member is shown the reason.
 */
export function useMemberAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
  { isPrivate = false }: MemberActionOptions = {},
): (...args: Arguments) => void {
  const { memberPrompt$ } = useAppStores();
  const account = useAccount();
  const actionId = useId();
  const pendingArgumentsRef = useRef<Arguments | null>(null);

  function runAction(...args: Arguments): void {
    if (!account?.isProfileComplete) {
      pendingArgumentsRef.current = args;
      memberPrompt$.set({ openSheet: "signIn", actionId });
    } else if (account.status === "suspended" && !isPrivate) {
      memberPrompt$.set({ openSheet: "suspension", actionId: null });
    } else {
      action(...args);
    }
  }

  // The pending action runs from an effect, so that it closes over the member's state.
  useEffect(() => {
    const args = pendingArgumentsRef.current;
    if (!args || !account?.isProfileComplete) return;
    pendingArgumentsRef.current = null;
    if (memberPrompt$.actionId.peek() === actionId) runAction(...args);
  });

  return runAction;
}
