import { addBuildRoutes, createStubBuild } from "@dev/stubServer/buildRoutes";

import { createDevice } from "../support/createDevice";
import { startStubServer } from "../support/stubServer";

/** Serves one build to a device that is signed in as its author. */
export async function setUpOwnBuild() {
  const server = await startStubServer();
  const author = server.accounts.addAccount();
  const build = createStubBuild({ author });
  addBuildRoutes(server, [build]);
  return { server, build, device: createDevice(server, author) };
}
