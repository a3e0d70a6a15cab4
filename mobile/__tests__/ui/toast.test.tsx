import { screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { useToast } from "@/hooks/useOverlays";

import { pressButton } from "../support/interactions";
import { renderAsGuest } from "./renderAsGuest";

function ToastExample({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return <Button label="Remove" onPress={() => showToast({ message: "Stop removed", onUndo })} />;
}

test("Undo calls onUndo once", async () => {
  const onUndo = jest.fn();
  await renderAsGuest(<ToastExample onUndo={onUndo} />);
  await pressButton("Remove");

  await pressButton("Undo");

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test("Undo hides the toast", async () => {
  await renderAsGuest(<ToastExample onUndo={jest.fn()} />);
  await pressButton("Remove");

  await pressButton("Undo");

  expect(screen.queryByText("Stop removed")).toBeNull();
});
