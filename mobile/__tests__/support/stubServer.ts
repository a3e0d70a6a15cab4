import { StubServer } from "@dev/stubServer/StubServer";

const runningServers: StubServer[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/** Starts a server that stops after the current test. */
export async function startStubServer() {
  const server = new StubServer();
  await server.start();
  runningServers.push(server);
  return server;
}
