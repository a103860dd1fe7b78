import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createSlot } from '@/lib/feedback/slot';
import { LoadingState } from './LoadingState';
import { OnDemand } from './OnDemand';

function Rethrow({ failure }: { failure: Error }): never {
  throw failure;
}

/**
 * A component whose code loads when it is first shown. `React.lazy` would do, but Suspense holds its
 * spinner for 300 ms however quickly the code arrives.
 */
export function loadedOnDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  whileLoading: (props: Props) => ReactNode = () => <LoadingState />,
): ComponentType<Props> {
  const slot = createSlot<{ default: ComponentType<Props> } | null>(null);
  return function LoadedOnDemand(props: Props): ReactElement {
    const loaded = useSyncExternalStore(slot.watch, slot.read);
    const [failure, setFailure] = useState<Error | null>(null);
    useEffect(() => {
      if (!slot.read()) load().then(slot.write, setFailure);
    }, []);
    return (
      <OnDemand>
        {loaded ? (
          <loaded.default {...props} />
        ) : failure ? (
          <Rethrow failure={failure} />
        ) : (
          whileLoading(props)
        )}
      </OnDemand>
    );
  };
}
