// A colon before digits starts a port, as in `example.org:8080`.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;
const WEBSITE_PATTERN = /^https?:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/i;

/** Adds `https://` to an address without a scheme. Returns null unless it is an http or https address. */
export function normalizeWebsite(text: string): string | null {
  const address = text.trim();
  const url = SCHEME_PATTERN.test(address)
    ? address.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${address}`;
  return WEBSITE_PATTERN.test(url) ? url : null;
}

/** Returns the host without `www.`, as the text of a link. */
export function getWebsiteLabel(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, "").split(/[/?#]/)[0];
}
