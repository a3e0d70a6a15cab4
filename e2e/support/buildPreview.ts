import { request } from "@playwright/test";

import { PREVIEW_URL } from "./addresses";

/** Metro bundles on the first request, which must not count against a test's timeout. */
export default async function buildPreview(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: 0 });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} has no script element`);

  const bundle = await client.get(bundlePath.replaceAll("&amp;", "&"));
  if (!bundle.ok()) throw new Error(`Bundling failed: ${(await bundle.json()).message}`);
  await client.dispose();
}
