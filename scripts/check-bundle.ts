import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";

const WORK_DIRECTORY = path.resolve(".cache/check-bundle");
const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_SOURCE_PATTERN =
  /^\/?(\.\.\/)*dev\/|\/__tests__\/|node_modules\/(react-dom|react-native-web|maplibre-gl)\//;
const EXPECTED_IOS_PERMISSIONS = ["Camera", "LocalNetwork", "LocationWhenInUse", "PhotoLibrary"];

function runExpo(projectDirectory: string, ...args: string[]): void {
  execFileSync("expo", args, {
    cwd: projectDirectory,
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://api.example.org" },
  });
}

/** Exports both apps to Hermes bytecode and returns the problems found. */
function checkExport(): string[] {
  const outputDirectory = path.resolve("mobile/dist");
  runExpo("mobile", "export", "-p", "android", "-p", "ios", "--source-maps");

  return ["android", "ios"].flatMap((platform) => {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
    if (!fileName) return [`${platform}: no Hermes bytecode in ${directory}`];

    const bundlePath = path.join(directory, fileName);
    const { size } = statSync(bundlePath);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
      sources: string[];
    };
    console.log(
      `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
    );

    const problems = sources
      .filter((source) => DEV_SOURCE_PATTERN.test(source))
      .map((source) => `${platform}: the bundle includes ${source}`);
    if (size > MAX_BYTECODE_BYTES) {
      problems.push(`${platform}: ${size} bytes of bytecode exceed ${MAX_BYTECODE_BYTES}`);
    }
    return problems;
  });
}

/** Generates the native projects in a copy, because prebuild edits package.json. */
function checkPrebuild(): string[] {
  rmSync(WORK_DIRECTORY, { recursive: true, force: true });
  for (const name of ["package.json", "app.config.ts", "config", "assets/images"]) {
    cpSync(path.join("mobile", name), path.join(WORK_DIRECTORY, name), { recursive: true });
  }
  runExpo(WORK_DIRECTORY, "prebuild", "--no-install");

  const infoPlist = readFileSync(path.join(WORK_DIRECTORY, "ios/Vanfolk/Info.plist"), "utf8");
  console.log("prebuild: generated the Android and iOS projects");
  return [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription/g)]
    .filter(([, permission]) => !EXPECTED_IOS_PERMISSIONS.includes(permission))
    .map(([, permission]) => `ios: Info.plist declares the unexpected permission ${permission}`);
}

const problems = [...checkPrebuild(), ...checkExport()];
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
