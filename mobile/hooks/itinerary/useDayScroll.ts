import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** A day counts as the one on screen once its heading is this near the top. */
const NEAR_TOP = 80;

interface DayScroll {
  /** The day at the top of the list, once it has been scrolled that far. */
  dayInView: string | undefined;
  hasJumped: boolean;
  /** A `ref` for each day's view. */
  holdDay(key: string): (view: View | null) => void;
  measureDays(): void;
  follow(offset: number): void;
  /** Scrolls to a day as soon as it is drawn or, with none, to the top. */
  jumpTo(key?: string): void;
}

/** Ties the strip of days to the list. `covered` is the height of what is pinned over the list's top. */
export function useDayScroll(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
  covered: number,
): DayScroll {
  const views = useRef(new Map<string, View>());
  const tops = useRef(new Map<string, number>());
  const [dayInView, setDayInView] = useState<string>();
  const [jump, setJump] = useState<{ key: string | undefined; covered: number }>();

  useEffect(() => {
    if (!jump) return;
    const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated: false });
    const view = jump.key && views.current.get(jump.key);
    if (view && content.current)
      view.measureLayout(content.current, (_x, top) => scrollTo(top - jump.covered));
    else scrollTo(0);
  }, [jump, scroller, content]);

  return {
    dayInView,
    hasJumped: jump?.key !== undefined,
    holdDay: (key) => (view) => void (view ? views.current.set(key, view) : views.current.delete(key)),
    measureDays() {
      const { current: list } = content;
      if (!list) return;
      for (const [key, view] of views.current)
        view.measureLayout(list, (_x, top) => tops.current.set(key, top));
    },
    follow(offset) {
      const passed = [...tops.current].filter(
        ([key, top]) => views.current.has(key) && top <= offset + covered + NEAR_TOP,
      );
      setDayInView(passed.sort(([, a], [, b]) => b - a)[0]?.[0]);
    },
    jumpTo(key) {
      setJump({ key, covered });
      setDayInView(key);
    },
  };
}
