import { useState, type PointerEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, usePalette } from '@/theme';
import { DrawerBody, type DrawerContent } from './DrawerBody';
import { DrawerGrip } from './DrawerGrip';

const SLIDE = { duration: 200, easing: 'cubic-bezier(0.1, 0.9, 0.2, 1)' };
const CLOSES_AFTER = 80;
const HANDLE = { touchAction: 'none', cursor: 'grab' };

function slideIn(view: unknown): void {
  if (view instanceof HTMLElement && !matchMedia('(prefers-reduced-motion: reduce)').matches)
    view.animate({ translate: ['0 40%', '0 0'] }, SLIDE);
}

/** The browser slides and drags it by itself, which spares it a megabyte of the phones' gesture and animation code. */
export function DraggableDrawer(content: DrawerContent): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const [drag, setDrag] = useState<{ from: number; by: number } | null>(null);

  function grab({ currentTarget, pointerId, clientY }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    setDrag({ from: clientY, by: 0 });
  }

  function release({ clientY }: PointerEvent): void {
    if (drag && clientY - drag.from > CLOSES_AFTER) content.onClose();
    setDrag(null);
  }

  return (
    <View style={[styles.root, { paddingTop: top + space.lg }]}>
      <View
        ref={slideIn}
        style={[
          styles.drawer,
          content.scroll === false && styles.full,
          { backgroundColor: palette.card, top: drag?.by },
        ]}
      >
        <div
          data-testid="drawer-grip"
          style={HANDLE}
          onPointerDown={grab}
          onPointerMove={({ clientY }) => drag && setDrag({ ...drag, by: Math.max(0, clientY - drag.from) })}
          onPointerUp={release}
          onPointerCancel={() => setDrag(null)}
        >
          <DrawerGrip />
        </div>
        <DrawerBody {...content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  drawer: { flexShrink: 1, borderTopLeftRadius: space.gutter, borderTopRightRadius: space.gutter },
  full: { flexGrow: 1, flexBasis: 0 },
});
