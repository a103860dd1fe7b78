import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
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
  let arrived: { default: ComponentType<Props> } | undefined;
  return function LoadedOnDemand(props: Props): ReactElement {
    const [loaded, setLoaded] = useState(arrived);
    const [failure, setFailure] = useState<Error | null>(null);
    useEffect(() => {
      if (!loaded) load().then((code) => setLoaded((arrived = code)), setFailure);
    }, [loaded]);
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
