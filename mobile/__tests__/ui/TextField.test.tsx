import { screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { useForm } from "react-hook-form";

import { TextField } from "@/components/forms/TextField";

import { enterText } from "../support/interactions";
import { renderAsGuest } from "./renderAsGuest";

function FormExample({ onOtherRender = () => {} }) {
  const { control } = useForm({ defaultValues: { title: "", body: "" } });
  return (
    <>
      <TextField control={control} name="title" label="Title" maxLength={10} />
      <Profiler id="body" onRender={onOtherRender}>
        <TextField control={control} name="body" label="Body" />
      </Profiler>
    </>
  );
}

test("counts code points near the limit", async () => {
  await renderAsGuest(<FormExample />);

  await enterText("Title", "🚐".repeat(9));

  expect(screen.getByText("9 / 10")).toBeOnTheScreen();
});

test("does not render another field on a keystroke", async () => {
  const onOtherRender = jest.fn();
  await renderAsGuest(<FormExample onOtherRender={onOtherRender} />);
  onOtherRender.mockClear();

  await enterText("Title", "S");

  expect(onOtherRender).not.toHaveBeenCalled();
});
