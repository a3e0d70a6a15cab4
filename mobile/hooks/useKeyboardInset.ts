import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height of the window's bottom edge that the keyboard, or else the home indicator, covers. */
export function useKeyboardInset(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(keyboardHeight, useSafeAreaInsets().bottom);
}
