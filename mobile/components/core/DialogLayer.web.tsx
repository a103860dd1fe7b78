import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DialogLayerProps } from './DialogLayer.types';

export function DialogLayer({ label, covered, onClose, children }: DialogLayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
