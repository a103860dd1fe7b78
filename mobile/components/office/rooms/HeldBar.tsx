import { isSameGuest, type Guest } from '@crew-travel/contract/rooms/roomMoves';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Card, Chip, Cluster, IconButton } from '@/components/core';
import type { RoomingDesk } from '@/hooks/rooms/useRoomingDesk';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { nightsText } from '@/lib/rooms/nightWords';
import { space, usePalette } from '@/theme';
import { FreeBedsChip } from './FreeBedsChip';

/** Says who is in hand and what a tap will do, with what else can be done for them. */
export function HeldBar({ guest, desk }: { guest: Guest; desk: RoomingDesk }): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const { office, busy } = desk;
  const { roomId, userId } = guest;
  const besideRoomId = desk.waiting.find((want) => !roomId && isSameGuest(want, guest))?.besideRoomId;
  const beside = office.plan.rooms.find(({ id }) => id === besideRoomId);

  const buttons = (
    <Cluster style={styles.buttons}>
      {beside && (
        <ActionButton
          compact
          busy={busy}
          label={`Keep in ${roomName(beside)}`}
          onPress={() => desk.move(guest, beside.id)}
        />
      )}
      {roomId && <Chip label="Dates" onPress={() => desk.open({ kind: 'room', roomId })} />}
      {roomId && <Chip label="Take out" onPress={() => desk.move(guest, null)} />}
      {!wide && !roomId && !beside && <FreeBedsChip desk={desk} />}
      <Chip label="Sharing" onPress={() => desk.open({ kind: 'marks', userId })} />
    </Cluster>
  );

  return (
    <Card role="region" aria-label="In hand" style={[styles.bar, { borderColor: palette.ink }]}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.words}>
          <AppText variant="strong" numberOfLines={1}>
            {office.nameOf(userId)}
          </AppText>
          <AppText variant="note" tone="quiet">
            {`${nightsText(guest)}${wide ? '. ' : '\n'}Choose a room, or a guest to swap with.`}
          </AppText>
        </View>
        {wide && buttons}
        <IconButton icon="close" label="Put down" onPress={() => desk.hold(null)} />
      </View>
      {!wide && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.sm, paddingLeft: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  buttons: { columnGap: 6, rowGap: 0 },
});
