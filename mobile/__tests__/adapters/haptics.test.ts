import * as Haptics from "expo-haptics";

import { playHaptic } from "@/adapters/haptics";

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  NotificationFeedbackType: { Success: "success" },
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ["selection", "selectionAsync", []],
  ["impact", "impactAsync", ["light"]],
  ["success", "notificationAsync", ["success"]],
] as const)("the %s haptic calls %s", (kind, method, expectedArguments) => {
  playHaptic(kind);

  expect(Haptics[method]).toHaveBeenCalledWith(...expectedArguments);
});
