import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, use, useCallback, useId, useLayoutEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

/** Adds or updates the layer `layerId`, or removes it when `content` is null. */
type SetLayer = (layerId: string, content: ReactElement | null) => void;

const SetLayerContext = createContext<SetLayer>(() => {
  throw new Error('Portal requires a PortalHost');
});

/** Draws the content of every Portal over `children`, the latest on top. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers);
      if (content) {
        nextLayers.set(layerId, content);
      } else {
        nextLayers.delete(layerId);
      }
      return nextLayers;
    });
  }, []);

  // Without `collapsable={false}`, a change of `aria-hidden` would reparent the native views inside.
  return (
    <SetLayerContext value={setLayer}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.base}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </SetLayerContext>
  );
}

/** Renders `children` in the PortalHost. They keep their screen's navigation, route and error boundary. */
export function Portal({ children }: { children: ReactNode }): null {
  const layerId = useId();
  const setLayer = use(SetLayerContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const [renderError, setRenderError] = useState<unknown>(null);

  useLayoutEffect(() => {
    setLayer(
      layerId,
      <ErrorBoundary fallback={null} onError={(error) => setRenderError(error)}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      </ErrorBoundary>,
    );
  }, [setLayer, layerId, navigation, route, children]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);

  if (renderError) {
    throw renderError;
  }
  return null;
}

const styles = StyleSheet.create({ base: { flex: 1 } });
