import * as Linking from "expo-linking";

import { links } from "@/adapters/links";

let mockLinkingUrl: string | null = null;

jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
  canOpenURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-web-browser", () => ({}));

/** The library records every incoming link as the result of `getLinkingURL`. */
function emitLink(url: string) {
  mockLinkingUrl = url;
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

test("the initial URL is returned once", () => {
  mockLinkingUrl = "vanfolk://builds/1";

  expect([links.consumeInitialUrl(), links.consumeInitialUrl()]).toEqual([
    "vanfolk://builds/1",
    null,
  ]);
});

test("a scheme that iOS refuses to query counts as not installed", async () => {
  jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error("Unable to open URL"));

  expect(await links.canOpenUrl("unlisted://")).toBe(false);
});

test("a subscriber gets the URL of a link event", () => {
  const listener = jest.fn();
  links.subscribe(listener);

  emitLink("vanfolk://places/1");

  expect(listener).toHaveBeenCalledWith("vanfolk://places/1");
});

test("a link that a subscriber got is not returned as the initial URL", () => {
  links.subscribe(jest.fn());

  emitLink("vanfolk://places/1");

  expect(links.consumeInitialUrl()).toBeNull();
});
