import GorhomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, usePalette } from '@/theme';
import { DrawerBody, type DrawerContent } from './DrawerBody';
import { DrawerGrip, GRIP_HEIGHT } from './DrawerGrip';

const SLIDE = { duration: 220 };

function Ground(): ReactElement {
  return <View style={[styles.ground, { backgroundColor: usePalette().card }]} />;
}

export function DraggableDrawer(content: DrawerContent): ReactElement {
  const drawer = useRef<GorhomSheet>(null);
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  // The room shrinks when the keyboard opens.
  const [room, setRoom] = useState(window.height);
  const tallest = room - top - GRIP_HEIGHT - space.lg;
  return (
    <GestureHandlerRootView
      style={styles.root}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      <GorhomSheet
        ref={drawer}
        // Detached, the drawer leaves the clipping to our root.
        detached
        // The library reports a close only after a slide, so a drag to the very bottom must leave it a point to go.
        bottomInset={1}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableOverDrag={false}
        enableContentPanningGesture={false}
        handleComponent={DrawerGrip}
        backgroundComponent={Ground}
        onClose={() => {
          content.onClose();
          // The owner may keep the drawer open, to ask about unsaved typing.
          requestAnimationFrame(() => drawer.current?.expand());
        }}
      >
        <BottomSheetView>
          <View style={content.scroll === false ? { height: tallest } : { maxHeight: tallest }}>
            <DrawerBody {...content} />
          </View>
        </BottomSheetView>
      </GorhomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  // It runs on below the screen, so that no gap opens while the drawer changes height.
  ground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -400,
    borderTopLeftRadius: space.gutter,
    borderTopRightRadius: space.gutter,
  },
});
