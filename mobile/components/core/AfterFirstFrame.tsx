import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { whenIdle } from '@/lib/loading/whenIdle';

/**
 * Renders its children once what is around them is on screen, so that they hold up neither that nor a tap. They are a
 * function, since naming a component already runs its module.
 */
export function AfterFirstFrame({ children }: { children(): ReactNode }): ReactNode {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => whenIdle(() => startTransition(() => setDrawn(true))), []);
  return drawn ? children() : null;
}
