import { lazy, type ComponentType, type ReactElement } from 'react';
import { OnDemand } from '@/components/core';

/** A screen whose code loads when it is first opened. Its route keeps the screen's own params type. */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Loaded = lazy(load);
  return function LazyScreen(props: Props): ReactElement {
    return (
      <OnDemand>
        <Loaded {...props} />
      </OnDemand>
    );
  };
}
