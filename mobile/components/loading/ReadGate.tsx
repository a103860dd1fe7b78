import type { ReactNode } from 'react';
import type { Read } from '@/hooks/api/useRead';
import { ReadState } from './ReadState';

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data once there is any, and its loading or its failure until then. */
export function ReadGate<Data>({ read, children }: Props<Data>): ReactNode {
  return read.data === undefined ? <ReadState reads={[read]} /> : children(read.data);
}
