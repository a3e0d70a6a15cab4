import timers from "node:timers";

import { timeoutManager } from "@tanstack/react-query";

// The garbage collection timer of an unpersisted query would keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: (timerId) => timers.clearTimeout(Number(timerId)),
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearInterval: (timerId) => timers.clearInterval(Number(timerId)),
});
