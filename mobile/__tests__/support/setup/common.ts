import { format } from "node:util";

// Hermes lacks these, so code that uses one must fail here as it would on a phone.
for (const name of [
  "PluralRules",
  "DisplayNames",
  "RelativeTimeFormat",
  "ListFormat",
  "Segmenter",
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");

// React recovers from some render errors and only logs them.
const consoleErrors: string[] = [];
console.error = (...args: unknown[]) => {
  const message = format(...args);
  // The stub server responds over real sockets, so a response can arrive between two act() scopes.
  if (!message.includes("was not wrapped in act(")) consoleErrors.push(message);
};

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join("\n\n")}`);
});
