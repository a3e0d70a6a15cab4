import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

if (existsSync(".env")) process.loadEnvFile();

const { API_HOST = "127.0.0.1", API_PORT = "8080" } = process.env;
const { METRO_PORT = "8081", PREVIEW_PORT = "8082" } = process.env;
const API_URL = `http://${API_HOST}:${API_PORT}`;
const SERVER_BINARY = ".cache/dev-server";
const POLL_INTERVAL_MS = 300;

const runningProcesses = new Set<ChildProcess>();

/** Starts `command` in its own process group. If it fails, everything stops. */
function startProcess(command: string): ChildProcess {
  const child = spawn(command, {
    shell: true,
    detached: true,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: API_URL },
  });
  runningProcesses.add(child);
  child.on("exit", (exitCode) => {
    runningProcesses.delete(child);
    if (exitCode !== 0) stopProcesses(exitCode ?? 1);
  });
  return child;
}

function stopProcesses(exitCode: number): never {
  for (const { pid } of runningProcesses) if (pid) process.kill(-pid);
  process.exit(exitCode);
}

async function waitUntilReady(url: string): Promise<void> {
  do await sleep(POLL_INTERVAL_MS);
  while (!(await fetch(url).catch(() => undefined))?.ok);
}

async function startServers(): Promise<void> {
  // `go run` would add a line of its own to the server's error message.
  await once(startProcess(`go -C server build -o ../${SERVER_BINARY} ./dev`), "exit");
  // The API starts alone, so that its error is the only output when PostgreSQL is unreachable.
  startProcess(`cd server && exec ../${SERVER_BINARY} -address ${API_HOST}:${API_PORT}`);
  await waitUntilReady(`${API_URL}/readyz`);

  startProcess(`expo start dev --localhost --port ${PREVIEW_PORT}`);
  startProcess(`expo start mobile --dev-client --port ${METRO_PORT}`);
  await waitUntilReady(`http://localhost:${PREVIEW_PORT}/status`);
  await waitUntilReady(`http://localhost:${METRO_PORT}/status`);

  console.log(`
Vanfolk is running. Press Ctrl+C to stop it.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Mail inbox        ${API_URL}/dev/inbox
  API               ${API_URL}
  Metro for phones  http://localhost:${METRO_PORT}
`);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopProcesses(0));
void startServers();
