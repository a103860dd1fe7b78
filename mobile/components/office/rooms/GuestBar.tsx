import { isSameGuest, type Guest } from '@crew-travel/contract/rooms/roomMoves';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, Initials, Tappable } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { nightsText } from '@/lib/rooms/nightWords';
import { space, usePalette } from '@/theme';
import { DragArea } from './DragArea';

const WIDTH_FOR_NAME = 84;
const WIDTH_FOR_GROUPS = 340;

interface Props {
  guest: Guest;
  desk: RoomingDesk;
  style: ViewStyle;
}

/** One guest's nights in a room. With someone from elsewhere in hand, tapping it swaps the two. */
export function GuestBar({ guest, desk, style }: Props): ReactElement {
  const palette = usePalette();
  const { held, office } = desk;
  const name = office.nameOf(guest.userId);
  const hasLeft = office.departed.has(guest.userId);
  const groups = hasLeft ? 'Left the team' : office.peopleById.get(guest.userId)?.groups.join(', ');
  const isHeld = held?.roomId === guest.roomId && isSameGuest(held, guest);
  const canSwap = held !== null && held.roomId !== guest.roomId && held.userId !== guest.userId;
  const swap = canSwap ? () => void desk.swap(held, guest) : undefined;
  const width = Number(style.width);

  return (
    <DragArea style={style} onDrag={(underWay) => desk.drag(underWay ? guest : null)} onDrop={swap}>
      <Tappable
        aria-label={`${swap ? 'Swap with ' : ''}${name}, ${nightsText(guest)}`}
        onPress={swap ?? (() => desk.hold(isHeld ? null : guest))}
        style={styles.target}
      >
        <View
          style={[
            styles.bar,
            { backgroundColor: isHeld ? palette.ink : hasLeft ? palette.redWash : palette.well },
          ]}
        >
          <Initials name={name} size={26} />
          {width >= WIDTH_FOR_NAME && (
            <AppText
              variant="noteStrong"
              tone={isHeld ? 'onInk' : 'ink'}
              numberOfLines={1}
              style={styles.words}
            >
              {name}
            </AppText>
          )}
          {width >= WIDTH_FOR_GROUPS && (
            <AppText variant="note" tone={isHeld ? 'onInk' : 'quiet'} numberOfLines={1} style={styles.words}>
              {groups}
            </AppText>
          )}
        </View>
      </Tappable>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    margin: 3,
    paddingHorizontal: 6,
    borderRadius: 10,
    overflow: 'hidden',
  },
  words: { flexShrink: 1 },
});
