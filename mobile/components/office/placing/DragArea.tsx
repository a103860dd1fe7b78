import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DragAreaProps } from './DragArea.types';

/** A finger taps the person and then the place, so on a phone nothing is dragged. */
export function DragArea({ onDrag: _onDrag, onDrop: _onDrop, ...view }: DragAreaProps): ReactElement {
  return <View {...view} />;
}
