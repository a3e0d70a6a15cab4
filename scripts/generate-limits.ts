// Derives the app's input limits from the OpenAPI document, so that forms and server share them.
import { readFileSync, writeFileSync } from "node:fs";

import { parse } from "yaml";

const DOCUMENT_PATH = "server/api/openapi.yaml";
const OUTPUT_PATH = "mobile/lib/validation/limits.gen.ts";
const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems"];

interface Schema {
  $ref?: string;
  type?: string;
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Components {
  schemas: Record<string, Schema>;
  parameters: Record<string, { schema: Schema }>;
}

const { schemas, parameters } = (
  parse(readFileSync(DOCUMENT_PATH, "utf8"), { merge: true }) as { components: Components }
).components;

/** A referenced object has its own top-level entry, so only references to other types are inlined. */
function resolveReference(schema: Schema): Schema {
  if (!schema.$ref) return schema;
  const target = schemas[schema.$ref.replace("#/components/schemas/", "")];
  return target.properties ? {} : target;
}

function collectLimits(schema: Schema): object {
  const entries: [string, unknown][] = Object.entries(schema).filter(([keyword]) =>
    LIMIT_KEYWORDS.includes(keyword),
  );
  if (entries.length > 0 && schema.type === "integer") entries.push(["isInteger", true]);
  const children = schema.items ? { items: schema.items } : (schema.properties ?? {});
  for (const [name, child] of Object.entries(children)) {
    const childLimits = collectLimits(resolveReference(child));
    if (Object.keys(childLimits).length > 0) entries.push([name, childLimits]);
  }
  return Object.fromEntries(entries);
}

const limits = collectLimits({ properties: { Query: parameters.Query.schema, ...schemas } });
writeFileSync(
  OUTPUT_PATH,
  `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api\`. Do not edit.\n\n` +
    `export const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
