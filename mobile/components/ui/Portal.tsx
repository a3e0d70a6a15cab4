import {
  createContext,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { useRequiredContext } from "@/contexts/useRequiredContext";

/** Adds or replaces the layer `id`; null `content` removes it. */
type SetLayer = (id: string, content: ReactNode) => void;

const PortalContext = createContext<SetLayer | null>(null);

/**
 * Draws each `Portal` over `children`, and exposes only the top layer to screen readers. Sheets and
 * dialogs use it instead of `Modal`, over which iOS refuses to present a sibling modal or a picker.
 */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers).set(id, content);
      if (content === null) nextLayers.delete(id);
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/** `children` see the contexts above the `PortalHost`, not those of the screen. */
export function Portal({ children }: PropsWithChildren): null {
  const setLayer = useRequiredContext(PortalContext, "PortalContext");
  const id = useId();
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
