import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { offsetLabel } from '@crew-travel/contract/time/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '@/components/core';
import { clocksOf, type Clock } from '@/lib/itinerary/clocks';
import { dotted, EDGE_NAMES, hotelHourText, whereText } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { isPast } from '@/lib/itinerary/timeline';
import { clockText, dayClockText } from '@/lib/time/formats';
import { radius, space, usePalette, useTextScale } from '@/theme';
import { ClockPanel } from './ClockPanel';
import { DifferenceList } from './DifferenceList';
import { ItemBadges } from './ItemBadges';
import { textStyles } from './textStyles';
import { TimeTile } from './TimeTile';
import { TYPE_ICONS } from './typeIcons';

/** With less room than this beside the time, the words go under it. */
const LEAST_WORDS_WIDTH = 120;

interface Props {
  line: PlanLine;
  nowMs: number;
  onOpen(line: PlanLine): void;
}

function endText(line: PlanLine, { instant, zone, dayShift }: Clock): string {
  const time = dayShift ? `${dayClockText(instant, zone)} ${dayShift}` : clockText(instant, zone);
  const offset = offsetLabel(instant, zone);
  const clocksChange = offset !== offsetLabel(line.dueAt, line.startZone);
  return `${EDGE_NAMES[line.type].end} ${time}${clocksChange ? ` (${offset})` : ''}`;
}

export function ItemRow({ line, nowMs, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const textScale = useTextScale();
  const clocks = clocksOf(line, line.weekendZone);
  const past = isPast(line, nowMs);
  const cancelled = line.mark === 'cancelled';
  const quiet = past || cancelled;
  const tone = quiet ? 'quiet' : 'ink';
  const end = clocks.crossesZones ? undefined : clocks.end[0];
  const where = whereText(line);
  const facts = dotted(
    end && endText(line, end),
    line.seat && `Seat ${line.seat}`,
    line.stay?.roomNumber && `Room ${line.stay.roomNumber}`,
    line.vehicle,
    hotelHourText(line),
  );

  return (
    <Card testID="itinerary-item" onPress={() => onOpen(line)} style={[styles.card, quiet && styles.quiet]}>
      <View style={styles.main}>
        {!clocks.crossesZones && <TimeTile line={line} quiet={quiet} />}
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * textScale }]}>
          <View style={styles.head}>
            <AppText variant="card" tone={tone} style={[styles.title, cancelled && textStyles.struck]}>
              {line.title}
            </AppText>
            <View role="img" aria-label={TYPE_NAMES[line.type]} style={styles.icon}>
              <Icon name={TYPE_ICONS[line.type]} tone="quiet" />
            </View>
          </View>
          {where ? <AppText tone={tone}>{where}</AppText> : null}
          {facts ? (
            <AppText variant="note" tone="quiet">
              {facts}
            </AppText>
          ) : null}
          {line.note && !cancelled ? (
            <AppText variant="note" tone="quiet" numberOfLines={3}>
              {line.note}
            </AppText>
          ) : null}
        </View>
      </View>
      {clocks.crossesZones && <ClockPanel line={line} clocks={clocks} quiet={quiet} />}
      <ItemBadges line={line} nowMs={nowMs} past={past} />
      {line.differences.length > 0 && (
        <View style={[styles.differences, { backgroundColor: palette.amberWash }]}>
          <DifferenceList differences={line.differences} lines={3} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: 10 },
  quiet: { backgroundColor: 'transparent' },
  main: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingTop: 2 },
  head: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  icon: { padding: 2 },
  differences: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.tile },
});
