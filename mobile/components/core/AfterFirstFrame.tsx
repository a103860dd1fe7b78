import { useEffect, useState, type ReactNode } from 'react';
import { nextFrame } from '@/lib/loading/nextFrame';

/** Renders its children once what is around them is on screen, so that they never hold it up. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => void nextFrame().then(() => setDrawn(true)), []);
  return drawn ? children : null;
}
