import type { ViewProps } from 'react-native';

export interface DragAreaProps extends ViewProps {
  /** Lets a mouse drag it. Called with true when that starts, and with false when it ends. */
  onDrag?: (underWay: boolean) => void;
  /** Lets something be dropped on it. */
  onDrop?: () => void;
}
