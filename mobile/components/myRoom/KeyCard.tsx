import type { Stay } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Card, IconButton, StatusChip } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';
import { useQueue } from '@/hooks/api/useWrite';
import { roomNumberKind } from '@/lib/rooms/queueKinds';
import type { Standing } from '@/lib/rooms/stayOrder';
import { dateText } from '@/lib/time/formats';
import { radius, space, usePalette } from '@/theme';
import { NumberDrawer } from './NumberDrawer';

const STANDING_WORDS = { tonight: 'Tonight', leavingToday: 'Check out today', over: 'Earlier stay' };
/** A longer number, such as "Villa 12", is set smaller so that it stays on one line. */
const LONGEST_HUGE_NUMBER = 7;

interface Props {
  weekendId: string;
  stay: Stay;
  standing: Standing;
  leading: boolean;
}

/** The hotel and the room number, large enough to read at arm's length. */
export function KeyCard({ weekendId, stay, standing, leading }: Props): ReactElement {
  const palette = usePalette();
  const { readOnly } = useActing();
  const { entries, add } = useQueue(roomNumberKind);
  const [entering, setEntering] = useState(false);
  const { roomId } = stay;
  const isOpen = stay.roomNumber === null || stay.numberFromGuest;
  const unsent = entries
    .filter(({ payload, refusal }) => isOpen && payload.roomId === roomId && !refusal)
    .pop();
  const number = unsent?.payload.roomNumber ?? stay.roomNumber;
  const [ink, quiet] = leading ? (['onHero', 'onHeroQuiet'] as const) : (['ink', 'quiet'] as const);
  const canEnter = isOpen && !readOnly && standing !== 'over';

  return (
    <Card style={[styles.card, leading && { backgroundColor: palette.hero, borderColor: palette.hero }]}>
      <View style={styles.lines}>
        <AppText variant="label" tone={quiet}>
          {standing === 'ahead' ? `From ${dateText(stay.checkIn)}` : STANDING_WORDS[standing]}
        </AppText>
        <AppText variant="section" tone={ink} heading={2}>
          {stay.hotelName}
        </AppText>
      </View>
      {number ? (
        <View style={styles.number}>
          <View accessible style={styles.figure}>
            <AppText
              variant="figure"
              tone={ink}
              maxFontSizeMultiplier={1.3}
              style={number.length > LONGEST_HUGE_NUMBER ? styles.large : styles.huge}
            >
              {number}
            </AppText>
            <AppText variant="label" tone={quiet}>
              {stay.roomType ? `Room · ${stay.roomType}` : 'Room'}
            </AppText>
          </View>
          {canEnter && (
            <IconButton icon="pencil" label="Correct the number" onPress={() => setEntering(true)} />
          )}
        </View>
      ) : (
        <AppText variant="card" tone={quiet} style={styles.unknown}>
          Number given at check-in
        </AppText>
      )}
      {unsent && <StatusChip tone="amber" icon="time" label="Pending: sent when you are online" />}
      {canEnter && !number && (
        <ActionButton
          compact
          kind={leading ? 'onHero' : 'secondary'}
          icon="key"
          label="Enter the room number"
          onPress={() => setEntering(true)}
        />
      )}
      {entering && (
        <NumberDrawer
          stay={stay}
          current={number ?? ''}
          onSave={(roomNumber) => add({ weekendId, roomId, roomNumber, replaces: number })}
          onClose={() => setEntering(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: 20 },
  lines: { gap: space.xs },
  number: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figure: { flex: 1 },
  huge: { fontSize: 64, lineHeight: 74, letterSpacing: -2 },
  large: { fontSize: 32, lineHeight: 42 },
  unknown: { paddingVertical: space.sm },
});
