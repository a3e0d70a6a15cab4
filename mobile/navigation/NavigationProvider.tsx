import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from "react";

import { useAppStores } from "@/contexts/AppStoresContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";

import { createLinkingOptions } from "./linking";

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { links, setColorScheme } = useServices();
  const { session } = useAppStores();
  const appearance = useSetting("appearance");
  const { isDark, colors } = useTheme();
  const linking = useMemo(() => createLinkingOptions(links, session), [links, session]);
  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [isDark, colors],
  );

  useEffect(() => setColorScheme(appearance), [setColorScheme, appearance]);

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </NavigationContainer>
  );
}
