import { createContext, useState, type Context, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Long enough for a page that is being drawn to be finished. */
const LINGER_MS = 2000;

interface Layer {
  id: string;
  content: ReactNode;
  isClosed: boolean;
}

interface Host {
  carried: Context<unknown>[];
  show(id: string, content: ReactNode): void;
  close(id: string): void;
  /** Once closed, this layer is hidden at once and unmounted later. */
  unmountLate(id: string): void;
}

export interface DialogHostProps {
  /** The contexts, provided inside the host, that a dialog takes along from where it was opened. */
  carried: readonly object[];
  children: ReactNode;
}

export const HostContext = createContext<Host | null>(null);
export const LayerIdContext = createContext('');
export const LayerClosedContext = createContext(false);

function hostOver(
  setLayers: (change: (layers: Layer[]) => Layer[]) => void,
  carried: readonly object[],
): Host {
  const lingering = new Set<string>();
  const removeClosed = (id: string): void =>
    setLayers((layers) => layers.filter((layer) => layer.id !== id || !layer.isClosed));
  return {
    carried: carried as Context<unknown>[],
    unmountLate: (id) => void lingering.add(id),
    show(id, content) {
      const shown = { id, content, isClosed: false };
      setLayers((layers) =>
        layers.some((layer) => layer.id === id)
          ? layers.map((layer) => (layer.id === id ? shown : layer))
          : [...layers, shown],
      );
    },
    close(id) {
      setLayers((layers) => layers.map((layer) => (layer.id === id ? { ...layer, isClosed: true } : layer)));
      if (lingering.delete(id)) setTimeout(removeClosed, LINGER_MS, id);
      else removeClosed(id);
    },
  };
}

/**
 * Stacks every drawer over the app as a plain view. Native modals will not do: when one that presents another is
 * unmounted, iOS dismisses only the inner one, and the outer swallows every touch.
 */
export function DialogHost({ carried, children }: DialogHostProps): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [host] = useState(() => hostOver(setLayers, carried));
  const top = layers.filter(({ isClosed }) => !isClosed).at(-1);
  return (
    <HostContext value={host}>
      {/* Never flattened: a change of these props would detach the native views within. */}
      <View collapsable={false} aria-hidden={top !== undefined} style={styles.app}>
        {children}
      </View>
      {layers.map(({ id, content, isClosed }) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== top?.id}
          style={[StyleSheet.absoluteFill, isClosed && styles.closed]}
        >
          <LayerIdContext value={id}>
            <LayerClosedContext value={isClosed}>{content}</LayerClosedContext>
          </LayerIdContext>
        </View>
      ))}
    </HostContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  closed: { opacity: 0, pointerEvents: 'none' },
});
