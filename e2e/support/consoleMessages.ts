import type { Page } from "@playwright/test";

/** Messages that the browser or a library's web build prints, whatever the app does. */
const IGNORED_MESSAGES = [
  // Chromium logs every refused or failed request.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /GL Driver Message/,
  // The tests turn this setting on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // React Navigation and the sheet library still use these React Native props.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
];

/**
 * react-native-web defers `onLayout` and then calls the handler that it captured, so FlashList can
 * be asked about a cell that a shorter list no longer has. React Native calls the current handler.
 */
function isStaleLayoutError(stack: string): boolean {
  // The calling frame, FlashList's `validateItemSize` callback, has no name in the stack.
  return /^Error: index out of bounds, not enough layouts\n.*\n.*RecyclerViewManager\.getLayout.*\n\s*at http/.test(
    stack,
  );
}

/** Appends each console error, console warning and uncaught error of `page` to `messages`. */
export function collectConsoleMessages(page: Page, messages: string[]): void {
  page.on("pageerror", (error) => {
    const text = error.stack ?? error.message;
    if (!isStaleLayoutError(text)) messages.push(text);
  });
  page.on("console", (message) => {
    const isProblem = message.type() === "error" || message.type() === "warning";
    const text = message.text();
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(text))) messages.push(text);
  });
}
