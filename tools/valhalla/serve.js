// Builds routing tiles from a small OSM extract and answers POST /route on loopback, because the
// npm build of Valhalla has no HTTP server. The first line of output is the server's address.
//
// Usage: node serve.js EXTRACT.osm.pbf WORK_DIRECTORY [PORT]
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";

import { Actor } from "@valhallajs/valhallajs";

const [extractPath, workDirectory, port = "0"] = process.argv.slice(2);
const cliPath = join(import.meta.dirname, "node_modules/.bin/valhalla");
const configPath = join(workDirectory, "valhalla.json");

const configOptions = [
  `--mjolnir-tile-dir=${join(workDirectory, "tiles")}`,
  "--mjolnir-tile-extract=",
  "--logging-type=std_err",
];
writeFileSync(configPath, execFileSync(cliPath, ["build_config", ...configOptions]));
execFileSync(cliPath, ["build_tiles", "--config", configPath, extractPath], { stdio: "pipe" });
const actor = await Actor.fromConfigFile(configPath);

const server = createServer(async (request, response) => {
  try {
    response.end(JSON.stringify(await actor.route(await json(request))));
  } catch (error) {
    response.statusCode = error.httpCode ?? 500;
    response.end(JSON.stringify({ error_code: error.code, error: error.message }));
  }
});
server.listen(Number(port), "127.0.0.1", () => {
  console.log(`http://127.0.0.1:${server.address().port}`);
});
