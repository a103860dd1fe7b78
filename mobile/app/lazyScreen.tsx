import {
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { LoadingState, OnDemand } from '@/components/core';
import { whenIdle } from '@/lib/loading/whenIdle';
import type * as laterScreens from './laterScreens';

type Screens = typeof laterScreens;
type Lazy<Name extends keyof Screens> = ComponentType<ComponentProps<Screens[Name]> & object>;

let arrived: Screens | undefined;

async function load(): Promise<Screens> {
  arrived = await import('./laterScreens');
  return arrived;
}

/** Long enough for the first tap, and for the plan to be refreshed. */
const START_SETTLES_MS = 1000;

/** Loads the other screens' code once the start is over, so that the first of them does not wait for it. */
export function useLaterScreensLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    // After a failure, a screen tries again when it is shown.
    const loadAhead = (): unknown =>
      load().then(
        () => setIsLoaded(true),
        () => undefined,
      );
    const timer = setTimeout(() => whenIdle(loadAhead), START_SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLoaded;
}

function Rethrow({ failure }: { failure: Error }): never {
  throw failure;
}

/**
 * A screen whose code loads when it is first shown. `React.lazy` would do, but Suspense holds its
 * spinner for 300 ms however quickly the code arrives.
 */
export function lazyScreen<Name extends keyof Screens>(
  name: Name,
  whileLoading: () => ReactNode = () => <LoadingState />,
): Lazy<Name> {
  return function LazyScreen(props: object): ReactElement {
    const [screens, setScreens] = useState(arrived);
    const [failure, setFailure] = useState<Error | null>(null);
    useEffect(() => {
      if (!screens) load().then(setScreens, setFailure);
    }, [screens]);
    const Screen = screens?.[name] as ComponentType<object> | undefined;
    return (
      <OnDemand>
        {Screen ? <Screen {...props} /> : failure ? <Rethrow failure={failure} /> : whileLoading()}
      </OnDemand>
    );
  };
}

export function lazyRoute<Name extends keyof Screens>(
  name: Name,
  linking: string,
): { screen: Lazy<Name>; linking: string } {
  return { screen: lazyScreen(name), linking };
}
