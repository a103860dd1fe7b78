import { gistOf } from '@crew-travel/contract/chat/chatRules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Tappable } from '@/components/core';
import { useKeyboardShown } from '@/hooks/chat/useKeyboardShown';
import { measure, radius, space, usePalette, useTextScale } from '@/theme';
import { GotItButton } from './GotItButton';
import { useThreadSetting } from './threadContext';

/** What fits in the bar's three lines on a small phone, at the normal text size. */
const SEEN_WHOLE = 70;

/** Keeps the newest unconfirmed announcement in view, however much is written after it. */
export function PinnedBar({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const palette = usePalette();
  const { pins, readOnly } = useThreadSetting();
  const { pinned } = pins;
  const textScale = useTextScale();
  const keyboardShown = useKeyboardShown();
  const newest = pinned.at(-1);
  // Above the keyboard a small phone has room only for the composer and the last message.
  if (!newest || keyboardShown) return null;
  // Nobody confirms what they have seen only part of.
  const isWhole =
    newest.body.length <= SEEN_WHOLE / textScale ** 2 &&
    !newest.body.includes('\n') &&
    !newest.itemId &&
    !newest.photoUrl;
  return (
    <View testID="pinned" style={[styles.bar, { backgroundColor: palette.amberWash }]}>
      <Tappable onPress={onOpen} style={styles.words}>
        <AppText variant="label" tone="ink">
          {pinned.length > 1 ? `Pinned · 1 of ${pinned.length}` : 'Pinned'}
        </AppText>
        <AppText variant="noteStrong" numberOfLines={isWhole ? undefined : 2}>
          {gistOf(newest)}
        </AppText>
      </Tappable>
      {isWhole && !readOnly ? (
        <GotItButton announcement={newest} />
      ) : (
        <ActionButton compact label="Read" onPress={onOpen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1, minHeight: measure.touch, justifyContent: 'center', gap: 2 },
});
