import type { Ref } from 'react';
import type { RowsInView } from '@/lib/chat/drawnSpan';
import type { DrawnRow } from '@/lib/chat/threadRows';

export interface ThreadScrollerHandle {
  /** Goes to the end, and stays there as messages arrive. */
  follow(): void;
}

export interface ThreadScrollerProps {
  ref: Ref<ThreadScrollerHandle>;
  rows: DrawnRow[];
  /** The row that it opens at, or undefined for its end. */
  startIndex: number | undefined;
  /** False while it opens. It then loads nothing older, and does not begin to follow. */
  settled: boolean;
  /** Told of rows that have stayed in view long enough to be seen. */
  onSeen: (inView: RowsInView) => void;
  onStartReached: () => void;
}
