import {
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { shallowEqual } from 'react-redux';
import {
  openingSpan,
  rangeOf,
  ROWS_AHEAD,
  SEEN_AFTER_MS,
  spanAround,
  type RowsInView,
} from '@/lib/chat/drawnSpan';
import { whenIdle } from '@/lib/loading/whenIdle';
import { bringToTop, isAtEnd, placeAt, rangeInView, returnTo, type Place } from './scrollerGeometry';
import { ThreadLine } from './ThreadLine';
import type { ThreadScrollerProps } from './ThreadScroller.types';

/** The header and the composer take at least this much of the window. */
const FRAME_HEIGHT = 130;
const RESTS_AFTER_MS = 1000;

const BOX: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  // Safari has no anchoring of its own, so the place is held here for every browser.
  overflowAnchor: 'none',
};
const COLUMN: CSSProperties = { flex: 'none' };

/**
 * Draws one screenful, then the rows around the view, and leaves their layout to the browser. FlashList would
 * measure each row there, which takes longer than all the rest of opening.
 */
export function ThreadScroller({
  ref,
  rows,
  startIndex,
  settled,
  onSeen,
  onStartReached,
}: ThreadScrollerProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  /** Undefined while it follows the end. */
  const place = useRef<Place>(undefined);
  const [height] = useState(() => window.innerHeight - FRAME_HEIGHT);
  const [span, setSpan] = useState(() => openingSpan(rows, startIndex, height));
  const [inView, setInView] = useState<RowsInView>();
  const { start, end } = rangeOf(rows, span, height);
  const oldestKey = rows[0]?.key;
  const newestKey = rows.at(-1)?.key;
  const [restedAt, setRestedAt] = useState(newestKey);
  const resting = restedAt === newestKey;
  const nearsStart = settled && rows.slice(0, ROWS_AHEAD).some(({ key }) => key === inView?.topKey);

  useImperativeHandle(ref, () => ({
    follow() {
      if (place.current) setSpan({});
      place.current = undefined;
      scroller.current?.scrollTo({ top: 0 });
    },
  }));

  const open = useEffectEvent(() => {
    if (!scroller.current || startIndex === undefined) return;
    bringToTop(scroller.current, startIndex - start);
    place.current = placeAt(scroller.current, startIndex - start);
  });

  const holdPlace = useEffectEvent(() => {
    if (scroller.current && place.current) place.current = returnTo(scroller.current, place.current);
  });

  const survey = useEffectEvent(() => {
    const box = scroller.current;
    const shown = box && rangeInView(box);
    const isOnWayToEnd = !place.current && span.lastKey !== undefined;
    if (!box || !shown || isOnWayToEnd) return;
    const following = isAtEnd(box) && end === rows.length && (settled || !place.current);
    const seen = { start: start + shown.start, end: start + shown.end };
    const nextSpan = spanAround(rows, { start, end }, seen, following);
    const nextView = { topKey: rows[seen.start]!.key, lowestKey: rows[seen.end - 1]!.key, following };
    place.current = following ? undefined : placeAt(box, shown.start);
    setInView((last) => (shallowEqual(last, nextView) ? last : nextView));
    const draw = (): void => setSpan((last) => (shallowEqual(last, nextSpan) ? last : nextSpan));
    if (!following || span.lastKey || shown.start === 0) draw();
    // Nobody waits for the rows above, and a burst that goes on would sweep them away.
    else if (resting) startTransition(draw);
  });

  useLayoutEffect(() => open(), []);
  useLayoutEffect(() => holdPlace(), [rows, span]);
  useEffect(() => whenIdle(() => survey()), [rows, span, settled, resting]);

  useEffect(() => {
    const timer = setTimeout(() => setRestedAt(newestKey), RESTS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [newestKey]);

  useEffect(() => {
    const box = scroller.current!;
    const onScroll = (): void => survey();
    const sizes = new ResizeObserver(() => {
      holdPlace();
      whenIdle(() => survey());
    });
    for (const element of [box, box.firstElementChild!]) sizes.observe(element);
    box.addEventListener('scroll', onScroll);
    return () => {
      sizes.disconnect();
      box.removeEventListener('scroll', onScroll);
    };
  }, []);

  const tellSeen = useEffectEvent(onSeen);
  useEffect(() => {
    const timer = inView && setTimeout(() => tellSeen(inView), SEEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [inView]);

  const tellStartReached = useEffectEvent(onStartReached);
  useEffect(() => {
    if (nearsStart) tellStartReached();
  }, [nearsStart, oldestKey]);

  return (
    <div ref={scroller} style={BOX}>
      <div style={COLUMN}>
        {rows.slice(start, end).map((row) => (
          <ThreadLine key={row.key} row={row} />
        ))}
      </div>
    </div>
  );
}
