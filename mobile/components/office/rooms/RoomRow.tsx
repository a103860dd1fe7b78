import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { bedLines } from '@crew-travel/contract/rooms/roomingBoard';
import { brokenMarks, isSameGuest, suits, type Guest } from '@crew-travel/contract/rooms/roomMoves';
import { holdsNight, nightsIn, roomName, runsOf } from '@crew-travel/contract/plan/roomNights';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, Tappable } from '@/components/core';
import { FreePlace, TakenPlace } from '@/components/office/placing/PlaceBars';
import type { RoomingEditor } from '@/hooks/rooms/useRoomingEditor';
import { nightsText } from '@/lib/rooms/nightWords';
import { space, usePalette } from '@/theme';
import { DragArea } from '@/components/office/placing/DragArea';
import { across, type GridLayout } from './gridLayout';

interface Props {
  room: PlanRoom;
  layout: GridLayout;
  editor: RoomingEditor;
}

export function RoomRow({ room, layout, editor }: Props): ReactElement {
  const palette = usePalette();
  const { held, board, office, rules } = editor;
  const { wide, visibleWidth, labelWidth, lineHeight } = layout;
  const name = roomName(room);
  const place = held && held.roomId !== room.id ? () => void editor.move(held, room.id) : undefined;
  const fits = held !== null && place !== undefined && suits(room, held, rules);
  const faults = [
    ...(board.findingsByRoom.get(room.id) ?? []).map(({ message }) => message),
    ...brokenMarks(room, rules, office.nameOf),
  ];
  const detail = wide
    ? dotted(room.roomType, room.numberFromGuest ? 'number from a guest' : room.confirmation)
    : room.roomType;

  const guestBar = (guest: Guest): ReactElement => (
    <TakenPlace
      key={guest.checkIn}
      who={guest}
      editor={editor}
      detail={nightsText(guest)}
      note={office.peopleById.get(guest.userId)?.groups.join(', ')}
      isHeld={held?.roomId === room.id && isSameGuest(held, guest)}
      onSwap={held && place && held.userId !== guest.userId ? () => void editor.swap(held, guest) : undefined}
      style={across(layout, guest)}
    />
  );

  return (
    <DragArea
      testID="room"
      role="group"
      aria-label={name}
      onDrop={place}
      style={[styles.room, { backgroundColor: palette.card, borderColor: palette.rule }]}
    >
      <View style={styles.row}>
        <Tappable
          feedback="wash"
          aria-label={place ? `Put in ${name}` : `Edit ${name}`}
          onPress={place ?? (() => editor.open({ kind: 'room', roomId: room.id }))}
          style={[styles.label, { width: labelWidth, paddingLeft: wide ? space.lg : space.md }]}
        >
          <AppText variant="mono" tone={room.roomNumber ? 'ink' : 'quiet'} numberOfLines={2}>
            {room.roomNumber ?? `#${room.position + 1}`}
          </AppText>
          <Note numberOfLines={1}>{detail}</Note>
        </Tappable>
        <View style={styles.lines}>
          {bedLines(room).map((guests, line) => {
            const free = nightsIn(room).filter((night) => !guests.some((own) => holdsNight(own, night)));
            return (
              <View key={line} style={{ height: lineHeight }}>
                {runsOf(line < room.beds ? free : []).map((run) => (
                  <FreePlace
                    key={run.checkIn}
                    words="Free bed"
                    label={`Free bed in ${name}, ${nightsText(run)}`}
                    inviting={fits && run.checkIn < held.checkOut && held.checkIn < run.checkOut}
                    style={across(layout, run)}
                    onPress={place ?? (() => editor.open({ kind: 'chooseGuest', roomId: room.id }))}
                  />
                ))}
                {guests.map((own) => guestBar({ ...own, roomId: room.id }))}
              </View>
            );
          })}
        </View>
      </View>
      {faults.map((fault) => (
        <View
          key={fault}
          style={[
            styles.fault,
            { width: visibleWidth, paddingLeft: wide ? labelWidth + space.xs : space.md },
          ]}
        >
          <Icon name="warning" size={15} tone="red" />
          <AppText variant="note" tone="red" style={styles.lines}>
            {fault}
          </AppText>
        </View>
      ))}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  room: { paddingVertical: 3, borderBottomWidth: 1 },
  row: { flexDirection: 'row' },
  label: { justifyContent: 'center', paddingRight: space.xs },
  lines: { flex: 1 },
  fault: { flexDirection: 'row', gap: 6, paddingVertical: space.xs, paddingRight: space.md },
});
