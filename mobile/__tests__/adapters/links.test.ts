import * as Linking from "expo-linking";

import { links } from "@/adapters/links";

jest.mock("expo-linking", () => {
  let initialUrl: string | null = "vanfolk://builds/1";
  return {
    getLinkingURL: () => initialUrl,
    clearInitialURL: () => (initialUrl = null),
    canOpenURL: jest.fn(),
    addEventListener: jest.fn(),
  };
});
jest.mock("expo-web-browser", () => ({}));

test("the initial URL is returned once", () => {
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

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: "vanfolk://places/1" });

  expect(listener).toHaveBeenCalledWith("vanfolk://places/1");
});
