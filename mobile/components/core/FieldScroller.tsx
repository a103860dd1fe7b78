import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { onRefusal, scrollToShow, type Span } from '@/lib/forms/refusals';
import { space } from '@/theme';

const MarkedFieldsContext = createContext<Set<View> | null>(null);

const spanOf = (view: Pick<View, 'measureInWindow'>): Promise<Span> =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** A `ref` for a field with its message, which a refused form scrolls to while it is marked. */
export function useMarkedField(isMarked: boolean): RefObject<View | null> {
  const marked = useContext(MarkedFieldsContext);
  const field = useRef<View>(null);
  useEffect(() => {
    const view = field.current;
    if (!isMarked || !view) return undefined;
    marked?.add(view);
    return () => void marked?.delete(view);
  }, [isMarked, marked]);
  return field;
}

/** Scrolls a screen or a drawer, and brings its first marked field wholly into view when a form is refused. */
export function FieldScroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [marked] = useState(() => new Set<View>());

  useEffect(() => {
    async function showFirstMarked(): Promise<void> {
      const frame = marked.size > 0 && scroller.current?.getNativeScrollRef();
      if (!frame) return;
      const [visible, fields] = await Promise.all([spanOf(frame), Promise.all([...marked].map(spanOf))]);
      const by = scrollToShow(fields, visible, space.md);
      if (by !== 0) scroller.current?.scrollTo({ y: Math.max(0, offset.current + by), animated: false });
    }
    // A frame later, when the footer has grown by its own notice.
    return onRefusal(() => requestAnimationFrame(() => void showFirstMarked()));
  }, [marked]);

  return (
    <MarkedFieldsContext value={marked}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
        {...props}
      />
    </MarkedFieldsContext>
  );
}
