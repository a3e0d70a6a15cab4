import { observable, type Observable } from "@legendapp/state";

import type { Schemas } from "@/lib/api/types";
import type { TokenStore } from "@/lib/services";
import { readJson, writeJson, type KeyValueStorage } from "@/lib/storage";

const ACCOUNT_KEY = "account";
const IS_GUEST_KEY = "isGuest";
const PENDING_EMAIL_KEY = "pendingEmail";

export interface SessionState {
  token: string | null;
  /** The last known account, so that the app opens signed in without a connection. */
  account: Schemas["Account"] | null;
  /** Whether the user skipped Welcome. */
  isGuest: boolean;
  /** The address that the last sign-in code was sent to. */
  pendingEmail: string | null;
  /** Counts the sessions that ended since the app started. */
  endedSessionCount: number;
}

export interface SessionStore {
  state$: Observable<SessionState>;
  startSession: (session: Schemas["Session"]) => void;
  /** Deletes the token. The account's data stays on the device. */
  endSession: () => void;
  /** Ignores an `account` that is no longer signed in. */
  updateAccount: (account: Schemas["Account"]) => void;
  continueAsGuest: () => void;
  setPendingEmail: (email: string) => void;
}

export function createSessionStore(storage: KeyValueStorage, tokenStore: TokenStore): SessionStore {
  const storedAccount = readJson<Schemas["Account"]>(storage, ACCOUNT_KEY) ?? null;
  // The iOS keychain outlives an uninstall, and a restored backup has no token: require both.
  const storedToken = storedAccount && tokenStore.getToken();
  const state$ = observable<SessionState>({
    token: storedToken,
    account: storedToken ? storedAccount : null,
    isGuest: readJson<boolean>(storage, IS_GUEST_KEY) ?? false,
    pendingEmail: storage.getString(PENDING_EMAIL_KEY) ?? null,
    endedSessionCount: 0,
  });

  return {
    state$,
    startSession: ({ token, user }) => {
      tokenStore.setToken(token);
      writeJson(storage, ACCOUNT_KEY, user);
      storage.remove(PENDING_EMAIL_KEY);
      state$.assign({ token, account: user, pendingEmail: null });
    },
    endSession: () => {
      storage.clearAll();
      void tokenStore.deleteToken();
      const endedSessionCount = state$.endedSessionCount.peek() + 1;
      state$.assign({ token: null, account: null, isGuest: false, endedSessionCount });
    },
    updateAccount: (account) => {
      if (account.id !== state$.peek().account?.id) return;
      writeJson(storage, ACCOUNT_KEY, account);
      state$.assign({ account });
    },
    continueAsGuest: () => {
      writeJson(storage, IS_GUEST_KEY, true);
      state$.isGuest.set(true);
    },
    setPendingEmail: (email) => {
      storage.set(PENDING_EMAIL_KEY, email);
      state$.pendingEmail.set(email);
    },
  };
}
