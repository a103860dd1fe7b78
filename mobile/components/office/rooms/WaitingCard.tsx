import type { Waiting } from '@crew-travel/contract/rooms/roomingBoard';
import { isSameGuest } from '@crew-travel/contract/rooms/roomMoves';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Initials, Tappable } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { dotted } from '@/lib/itinerary/itemWords';
import { marksText } from '@/lib/rooms/markWords';
import { nightsText } from '@/lib/rooms/nightWords';
import { radius, space, usePalette } from '@/theme';
import { DragArea } from './DragArea';
import { shortDateText } from '@/lib/time/formats';

interface Props {
  want: Waiting;
  desk: RoomingDesk;
  wide: boolean;
}

export function WaitingCard({ want, desk, wide }: Props): ReactElement {
  const palette = usePalette();
  const { held, office, rules } = desk;
  const guest = { ...want, roomId: null };
  const name = office.nameOf(want.userId);
  const isHeld = held?.roomId === null && isSameGuest(held, want);
  const quiet = isHeld ? 'onInk' : 'quiet';
  const travel = want.local ? 'No flight' : '';
  const marks = dotted(travel, marksText(rules.marksOf(want.userId), office.nameOf));
  const dates = travel || `${shortDateText(want.checkIn)} – ${shortDateText(want.checkOut)}`;

  return (
    <DragArea style={styles.slot} onDrag={(underWay) => desk.drag(underWay ? guest : null)}>
      <Tappable
        aria-label={`${name}, ${nightsText(want)}`}
        onPress={() => desk.hold(isHeld ? null : guest)}
        style={[
          styles.card,
          { backgroundColor: isHeld ? palette.ink : palette.card, borderColor: palette.rule },
        ]}
      >
        <Initials name={name} size={30} />
        <View style={wide ? styles.words : styles.stripWords}>
          <AppText variant={wide ? 'strong' : 'noteStrong'} tone={isHeld ? 'onInk' : 'ink'} numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="note" tone={quiet} numberOfLines={1}>
            {wide ? nightsText(want) : dates}
          </AppText>
          {wide && marks ? (
            <AppText variant="note" tone={quiet} numberOfLines={2}>
              {marks}
            </AppText>
          ) : null}
        </View>
      </Tappable>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  slot: { padding: 3 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
  stripWords: { maxWidth: 180 },
});
