import { randomUUID } from "node:crypto";

import type { Schemas } from "@/lib/api/types";

type Account = Schemas["Account"];

/** The account and session tables of `StubServer`. */
export class StubAccounts {
  readonly accountById = new Map<string, Account>();
  readonly accountIdByToken = new Map<string, string>();
  /** The unused code of each address, as its sign-in mail would show it. */
  readonly signInCodeByEmail = new Map<string, string>();

  addAccount(fields: Partial<Account> = {}): Account {
    const account: Account = {
      id: randomUUID(),
      email: `member${this.accountById.size + 1}@example.org`,
      displayName: "Mara",
      isProfileComplete: true,
      bio: "",
      country: "DE",
      vanType: "diy",
      role: "member",
      status: "active",
      vehicleDimensions: {},
      language: "en",
      isMessageMailEnabled: true,
      createdAt: "2025-03-01T10:00:00Z",
      ...fields,
    };
    this.accountById.set(account.id, account);
    return account;
  }

  createSession(account: Account): Schemas["Session"] {
    const token = randomUUID();
    this.accountIdByToken.set(token, account.id);
    return { token, user: { ...account } };
  }

  revokeSession(authorization: string | undefined): void {
    this.accountIdByToken.delete(parseToken(authorization));
  }

  findByAuthorization(authorization: string | undefined): Account | undefined {
    return this.accountById.get(this.accountIdByToken.get(parseToken(authorization)) ?? "");
  }
}

function parseToken(authorization = ""): string {
  return authorization.replace("Bearer ", "");
}
