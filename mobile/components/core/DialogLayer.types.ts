import type { ReactNode } from 'react';

export interface DialogLayerProps {
  label: string;
  /** Another dialog lies over it. */
  covered: boolean;
  onClose: () => void;
  children: ReactNode;
}
