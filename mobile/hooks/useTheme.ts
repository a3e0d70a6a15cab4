import { StyleSheet, useColorScheme } from "react-native";

import { darkTheme, lightTheme, type Theme, type ThemeColors } from "@/constants/theme";

import { useSetting } from "./useSetting";

export function useTheme(): Theme {
  const appearance = useSetting("appearance");
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return scheme === "light" ? lightTheme : darkTheme;
}

/** Returns a hook that gives the style sheet of the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
