import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { measure } from '@/theme';

type Size = Pick<HTMLElement, 'clientWidth' | 'clientHeight'>;

/**
 * Guards FlashList against two things that only a browser does. A covered screen measures nothing, so every row
 * would seem to fit and be drawn: the cell then gives its last size. And sizes are reported a moment late, which
 * throws if a search has removed the row meanwhile.
 */
export function ListCell({ ref, onLayout, ...view }: ViewProps & { ref?: Ref<Size> }): ReactElement {
  const box = useRef<View>(null);
  const report = useRef(onLayout);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);

  useImperativeHandle(ref, () => {
    const last: Size = { clientWidth: measure.touch, clientHeight: measure.touch };
    const size = (): Size => {
      const node: unknown = box.current;
      if (!(node instanceof HTMLElement) || node.clientWidth === 0) return last;
      return Object.assign(last, { clientWidth: node.clientWidth, clientHeight: node.clientHeight });
    };
    return {
      get clientWidth() {
        return size().clientWidth;
      },
      get clientHeight() {
        return size().clientHeight;
      },
    };
  }, []);

  return <View {...view} ref={box} onLayout={(event) => report.current?.(event)} />;
}
