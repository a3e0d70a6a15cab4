import { fireEventAsync, screen } from "@testing-library/react-native";

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
