import { createFakeServices } from "@dev/fakes/createFakeServices";
import type { StubServer } from "@dev/stubServer/StubServer";

import type { Schemas } from "@/lib/api/types";
import { createSessionStore } from "@/state/session";

/** Returns the services of a device that uses `server`, signed in as `account` or as a guest. */
export function createDevice(server: StubServer, account?: Schemas["Account"]) {
  const services = createFakeServices(server.url);
  const session = createSessionStore(services.openStorage("session"), services.tokenStore);
  if (account) session.startSession(server.accounts.createSession(account));
  else session.continueAsGuest();
  return services;
}
