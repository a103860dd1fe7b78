import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { HostContext, LayerClosedContext, LayerIdContext } from './DialogHost';
import type { DialogLayerProps } from './DialogLayer.types';
import { OnDemand } from './OnDemand';

/** For a native view that must not be unmounted while it works: its drawer is hidden first, and unmounted later. */
export function useLateUnmount(isNeeded: boolean): void {
  const [host, layerId] = [useContext(HostContext), useContext(LayerIdContext)];
  useEffect(() => {
    if (isNeeded) host?.unmountLate(layerId);
  }, [host, layerId, isNeeded]);
}

function InHost({ children }: { children: ReactNode }): null {
  const id = useId();
  const host = useContext(HostContext);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => host?.close(id);
  }, [host, id]);
  useLayoutEffect(() => host?.show(id, children), [host, id, children]);
  return null;
}

/** Reads each context here, and provides it again around the children in the host. */
function Carrying({
  contexts,
  children,
}: {
  contexts: Context<unknown>[];
  children: ReactNode;
}): ReactElement {
  const [First, ...rest] = contexts;
  if (!First) return <InHost>{children}</InHost>;
  return (
    <First.Consumer>
      {(value) => (
        <Carrying contexts={rest}>
          <First value={value}>{children}</First>
        </Carrying>
      )}
    </First.Consumer>
  );
}

export function DialogLayer({ covered, onClose, children }: DialogLayerProps): ReactElement | null {
  const host = useContext(HostContext);
  const isInClosedLayer = useContext(LayerClosedContext);

  useEffect(() => {
    if (covered || isInClosedLayer) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [covered, isInClosedLayer, onClose]);

  if (!host) throw new Error('A dialog needs a DialogHost above it');
  if (isInClosedLayer) return null;
  return (
    <Carrying contexts={host.carried}>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <OnDemand>{children}</OnDemand>
      </View>
    </Carrying>
  );
}
