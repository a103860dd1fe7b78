import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * A FlashList cell that reports its size only for the row that it holds now. A browser measures a moment late, and
 * FlashList throws when it hears of a row that a search has removed meanwhile.
 */
export function ListCell({ onLayout, ...view }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event: LayoutChangeEvent) => report.current?.(event)} />;
}
