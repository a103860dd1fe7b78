import { MAX_IMAGE_EDGE } from '@crew-travel/contract/common/uploadLimits';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, AppText, IconButton } from '@/components/core';
import { Dialog } from '@/components/core/Dialog';
import {
  frameInPixels,
  scaledToFit,
  storedSize,
  WHOLE_PHOTO,
  withCornerMoved,
  type Corner,
  type CropFrame,
} from '@/lib/files/cropFrame';
import type { DraftPhoto } from '@/lib/files/redraw.types';
import { measure, space, usePalette } from '@/theme';
import { CropHandle } from './CropHandle';

const CORNERS: Corner[] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];
/** Android delivers no touch outside a view, so the handles need room around the photo. */
const MARGIN = measure.touch / 2;
/** This screen does not scroll, and the photo needs its room. */
const MOST_TEXT_SCALE = 1.4;
/** A till roll has about 40 letters to the line. */
const LEAST_READABLE_PIXELS = 400;

interface Props {
  photo: DraftPhoto;
  busy: boolean;
  onTurn: () => void;
  onUse: (frame: CropFrame) => void;
  onCancel: () => void;
}

export function CropPreview({ photo, busy, onTurn, onUse, onCancel }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [frame, setFrame] = useState(WHOLE_PHOTO);
  // Never sharper on screen than it will be stored.
  const mostPoints = MAX_IMAGE_EDGE / PixelRatio.get();
  const { width, height } = scaledToFit(photo, {
    width: Math.min(room.width - 2 * MARGIN, mostPoints),
    height: Math.min(room.height - 2 * MARGIN, mostPoints),
  });
  const part = frameInPixels(frame, photo);
  const stored = storedSize(part);
  const losesPrint =
    stored.width < part.width && Math.min(stored.width, stored.height) < LEAST_READABLE_PIXELS;
  const shade = {
    borderLeftWidth: frame.left * width,
    borderTopWidth: frame.top * height,
    borderRightWidth: (1 - frame.right) * width,
    borderBottomWidth: (1 - frame.bottom) * height,
  };

  function turn(): void {
    setFrame(WHOLE_PHOTO);
    onTurn();
  }

  return (
    <Dialog label="Crop the photo" onClose={onCancel}>
      <View
        style={[
          styles.page,
          {
            backgroundColor: palette.page,
            paddingTop: insets.top + space.lg,
            paddingBottom: insets.bottom + space.lg,
          },
        ]}
      >
        <View style={[styles.column, styles.header]}>
          <View style={styles.words}>
            <AppText variant="section" heading={2} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              Crop the photo
            </AppText>
            <AppText
              variant="note"
              tone={losesPrint ? 'red' : 'quiet'}
              maxFontSizeMultiplier={MOST_TEXT_SCALE}
            >
              {losesPrint ? 'Hard to read. Crop it shorter.' : 'Drag the corners.'}
              {`\nStored at ${stored.width} × ${stored.height} pixels.`}
            </AppText>
          </View>
          <IconButton icon="refresh" label="Turn the photo" disabled={busy} onPress={turn} />
          <IconButton icon="close" label="Do not use this photo" onPress={onCancel} />
        </View>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <View style={styles.board}>
            <View style={{ width, height, pointerEvents: 'none' }}>
              <Image
                source={{ uri: photo.uri }}
                accessibilityLabel="Your photo"
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
              />
              <View style={[StyleSheet.absoluteFill, styles.shade, shade]}>
                <View style={[styles.outline, { borderColor: palette.amber }]} />
              </View>
            </View>
            {CORNERS.map((corner) => (
              <CropHandle
                key={corner.join()}
                corner={corner}
                x={MARGIN + frame[corner[1]] * width}
                y={MARGIN + frame[corner[0]] * height}
                onMove={(across, down) =>
                  setFrame((before) => withCornerMoved(before, corner, across / width, down / height))
                }
              />
            ))}
          </View>
        </View>
        <View style={styles.column}>
          <ActionButton label="Use photo" busy={busy} onPress={() => onUse(frame)} />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, userSelect: 'none' },
  column: { width: '100%', maxWidth: measure.column, alignSelf: 'center', paddingHorizontal: space.gutter },
  header: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  board: { padding: MARGIN },
  shade: { borderColor: 'rgba(0, 0, 0, 0.6)' },
  outline: { flex: 1, borderWidth: 2 },
});
