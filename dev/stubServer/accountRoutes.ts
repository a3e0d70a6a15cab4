import { randomBytes } from "node:crypto";

import type { Schemas } from "@/lib/api/types";

import { StubProblem } from "./StubProblem";
import type { StubServer } from "./StubServer";

/** Adds the routes that the app calls on every screen, and those of sign-in and the account. */
export function addAccountRoutes(server: StubServer): void {
  const { accounts } = server;

  server.addRoute("GET /healthz", (): Schemas["Health"] => ({ service: "vanfolk" }));
  server.addRoute("GET /config", (): Schemas["ServerConfig"] => ({
    signInProviders: [],
    contactEmail: "hello@example.org",
  }));

  server.addRoute<Schemas["SignInCodeRequest"]>("POST /auth/email", ({ body }) => {
    accounts.signInCodeByEmail.set(body.email, randomBytes(5).toString("hex").toUpperCase());
  });
  server.addRoute<Schemas["SignInCodeVerification"]>("POST /auth/email/verify", ({ body }) => {
    const { email, code } = body;
    if (accounts.signInCodeByEmail.get(email) !== code) {
      throw new StubProblem(400, { code: "invalid_sign_in_code" });
    }
    accounts.signInCodeByEmail.delete(email);
    return accounts.createSession(
      [...accounts.accountById.values()].find((account) => account.email === email) ??
        accounts.addAccount({
          email,
          displayName: "",
          country: undefined,
          isProfileComplete: false,
        }),
    );
  });
  server.addRoute("DELETE /auth/session", ({ authorization }) =>
    accounts.revokeSession(authorization),
  );

  server.addRoute("GET /me", ({ requireAccount }) => requireAccount());
  server.addRoute<Schemas["AccountPatch"]>("PATCH /me", ({ requireAccount, body }) => {
    const { avatarKey, ...fields } = body;
    const account = Object.assign(requireAccount(), fields);
    if (avatarKey !== undefined) account.avatarUrl = avatarKey ? `/media/${avatarKey}` : undefined;
    account.isProfileComplete = account.displayName !== "";
    return account;
  });
  server.addRoute("DELETE /me", ({ requireAccount }) => {
    accounts.accountById.delete(requireAccount().id);
  });
}
