import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Corner } from '@/lib/files/cropFrame';
import { measure, usePalette } from '@/theme';

interface Props {
  corner: Corner;
  x: number;
  y: number;
  /** Given how far the finger has moved since the last call. */
  onMove: (across: number, down: number) => void;
}

export function CropHandle({ corner, x, y, onMove }: Props): ReactElement {
  const palette = usePalette();
  const last = useRef({ pageX: 0, pageY: 0 });
  return (
    <View
      testID={`crop-${corner.join('-')}`}
      style={[styles.target, { left: x - measure.touch / 2, top: y - measure.touch / 2 }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => void (last.current = { pageX, pageY })}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        onMove(pageX - last.current.pageX, pageY - last.current.pageY);
        last.current = { pageX, pageY };
      }}
    >
      <View style={[styles.knob, { backgroundColor: palette.amber, borderColor: palette.onAmber }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: measure.touch,
    height: measure.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 22, height: 22, borderRadius: 11, borderWidth: 2 },
});
