import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, Icon, Initials, Tappable, type IconName } from '@/components/core';
import type { Hand } from '@/hooks/board/useHand';
import { space, usePalette } from '@/theme';
import { DragArea } from './DragArea';

const WIDTH_FOR_NAME = 84;
const WIDTH_FOR_WORDS = 100;
const WIDTH_FOR_NOTE = 340;

const widthOf = ({ width }: ViewStyle): number => Number(width ?? Infinity);

interface TakenProps<Who> {
  who: Who;
  editor: Hand<Who>;
  /** Read out after the name. */
  detail: string;
  note: string | undefined;
  icon?: IconName;
  isHeld: boolean;
  /** Given while someone from elsewhere is in hand. */
  onSwap: (() => void) | undefined;
  style: ViewStyle;
}

export function TakenPlace<Who extends { userId: string }>(props: TakenProps<Who>): ReactElement {
  const { who, editor, detail, icon, isHeld, onSwap, style } = props;
  const palette = usePalette();
  const name = editor.office.nameOf(who.userId);
  const hasLeft = editor.office.departed.has(who.userId);
  const tone = isHeld ? 'onInk' : 'ink';
  return (
    <DragArea style={style} onDrag={(underWay) => editor.drag(underWay ? who : null)} onDrop={onSwap}>
      <Tappable
        aria-label={`${onSwap ? 'Swap with ' : ''}${name}, ${detail}`}
        onPress={onSwap ?? (() => editor.hold(isHeld ? null : who))}
        style={styles.target}
      >
        <View
          style={[
            styles.bar,
            styles.taken,
            { backgroundColor: palette[isHeld ? 'ink' : hasLeft ? 'redWash' : 'well'] },
          ]}
        >
          <Initials name={name} size={26} />
          {widthOf(style) >= WIDTH_FOR_NAME && (
            <AppText variant="noteStrong" tone={tone} numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
          )}
          {widthOf(style) >= WIDTH_FOR_NOTE && (
            <AppText
              variant="note"
              tone={isHeld ? 'onInk' : hasLeft ? 'red' : 'quiet'}
              numberOfLines={1}
              style={styles.target}
            >
              {hasLeft ? 'Left the team' : props.note}
            </AppText>
          )}
          {icon && <Icon name={icon} size={16} tone={tone} />}
        </View>
      </Tappable>
    </DragArea>
  );
}

interface FreeProps {
  words: string;
  label: string;
  /** Whoever is in hand fits here. */
  inviting: boolean;
  onPress: () => void;
  style: ViewStyle;
}

export function FreePlace({ words, label, inviting, onPress, style }: FreeProps): ReactElement {
  const palette = usePalette();
  const tone = inviting ? 'ink' : 'quiet';
  const look = inviting
    ? { borderColor: palette.amber, backgroundColor: palette.amberWash }
    : { borderColor: palette.edge };
  return (
    <Tappable aria-label={label} onPress={onPress} style={style}>
      <View style={[styles.bar, styles.free, look]}>
        <Icon name={inviting ? 'arrow-down' : 'add'} size={15} tone={tone} />
        {widthOf(style) >= WIDTH_FOR_WORDS && (
          <AppText variant="note" tone={tone} numberOfLines={1}>
            {inviting ? 'Put here' : words}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', margin: 3, borderRadius: 10 },
  taken: { gap: space.sm, paddingLeft: 6, paddingRight: 10, overflow: 'hidden' },
  free: { justifyContent: 'center', gap: space.xs, borderWidth: 1, borderStyle: 'dashed' },
  name: { flexShrink: 1 },
});
