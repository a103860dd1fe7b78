import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import type { DragAreaProps } from './DragArea.types';

/** The browser's own drag and drop, which scrolls the board when the pointer nears its edge. */
export function DragArea({ onDrag, onDrop, style, ...view }: DragAreaProps): ReactElement {
  const palette = usePalette();
  const ref = useRef<View>(null);
  const [over, setOver] = useState(false);
  const draggable = onDrag !== undefined;

  const handle = useEffectEvent((event: DragEvent) => {
    const { type } = event;
    if (type === 'dragstart' || type === 'dragend') {
      if (event.target !== event.currentTarget) return;
      // Safari starts no drag without data, and Chrome ends one if the page changes within this event.
      if (type === 'dragstart') event.dataTransfer?.setData('application/x-guest', 'guest');
      setTimeout(() => onDrag?.(type === 'dragstart'));
    } else if (onDrop && event.dataTransfer?.types.includes('application/x-guest')) {
      event.preventDefault();
      event.stopPropagation();
      setOver(type === 'dragover');
      if (type === 'drop') onDrop();
    }
  });

  useEffect(() => {
    const node: unknown = ref.current;
    if (!(node instanceof HTMLElement)) return undefined;
    const listening = new AbortController();
    node.draggable = draggable;
    for (const type of ['dragstart', 'dragend', 'dragover', 'dragleave', 'drop'] as const) {
      node.addEventListener(type, (event) => handle(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, [draggable]);

  const target = {
    outlineColor: palette.ink,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
  } as const;
  return <View {...view} ref={ref} style={[style, over && onDrop && target]} />;
}
