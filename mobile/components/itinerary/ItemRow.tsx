import { whereText } from '@crew-travel/contract/trip/placeWords';
import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, Tappable } from '@/components/core';
import { edgesOf, eventTimeText, type Edges } from '@/lib/itinerary/edges';
import { EDGE_NAMES, hotelHourText } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { isPast } from '@/lib/itinerary/timeline';
import { aboardText } from '@/lib/party/partyWords';
import { measure, space, useTextScale } from '@/theme';
import { AirportBy } from './AirportBy';
import { ItemBadges } from './ItemBadges';
import { RowChange } from './RowChange';
import { RowTime } from './RowTime';
import { textStyles } from './textStyles';
import { Ticket } from './Ticket';
import { TYPE_ICONS } from './typeIcons';
import { useLineLimit } from './useLineLimit';

/** With less room than this beside the time, the words go under it. */
const LEAST_WORDS_WIDTH = 130;

interface Props {
  line: PlanLine;
  nowMs: number;
  /** Next up shows this one in full, so a flight needs no second ticket. */
  isLead: boolean;
  /** In a first plan everything is new, which needs no mark. */
  marksNew: boolean;
  onOpen(line: PlanLine): void;
}

function endText(line: PlanLine, { start, end }: Edges): string {
  if (!end) return '';
  const day = end.dayShift || end.isAway ? `${weekdayInWords(end.date)} ` : '';
  const offset = end.offset === start.offset ? '' : ` (${end.offset})`;
  return `${EDGE_NAMES[line.type].end} ${day}${end.clock}${offset}`;
}

export function ItemRow({ line, nowMs, isLead, marksNew, onOpen }: Props): ReactElement {
  const textScale = useTextScale();
  const lineLimit = useLineLimit(2);
  const edges = edgesOf(line);
  const past = isPast(line, nowMs);
  const cancelled = line.mark === 'cancelled';
  const quiet = past || cancelled;
  const isTicket = line.type === 'flight' && !isLead && !cancelled;
  const eventTime = !isTicket && !cancelled && eventTimeText(line, edges);
  const facts = dotted(
    whereText(isTicket ? { ...line, from: null, to: null } : line),
    line.type !== 'flight' && endText(line, edges),
    line.seat && !isLead && `Seat ${line.seat}`,
    line.stay?.roomNumber && `Room ${line.stay.roomNumber}`,
    line.vehicle,
    hotelHourText(line),
    !cancelled && line.note.replace(/\s+/g, ' '),
    aboardText(line),
  );

  return (
    <Tappable testID="itinerary-item" feedback="wash" onPress={() => onOpen(line)} style={styles.row}>
      {!isTicket && <RowTime line={line} start={edges.start} quiet={quiet} />}
      <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * textScale }, isTicket && styles.roomy]}>
        <View style={styles.head}>
          <AppText
            variant="strong"
            tone={quiet ? 'quiet' : 'ink'}
            style={[styles.title, cancelled && textStyles.struck]}
          >
            {line.title}
          </AppText>
          <View role="img" aria-label={TYPE_NAMES[line.type]} style={styles.icon}>
            <Icon name={TYPE_ICONS[line.type]} size={16} tone="quiet" />
          </View>
        </View>
        <Note numberOfLines={line.note ? lineLimit : undefined} style={styles.facts}>
          {facts}
        </Note>
        <Note>{eventTime}</Note>
        {isTicket && (
          <View style={styles.ticket}>
            <Ticket line={line} look={past ? 'past' : 'page'} />
            <AirportBy line={line} nowMs={nowMs} />
          </View>
        )}
        <ItemBadges line={line} nowMs={nowMs} past={past} style={styles.badges} />
        {line.mark && (marksNew || line.mark !== 'new') && <RowChange line={line} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: measure.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  facts: { lineHeight: 17 },
  roomy: { paddingVertical: 6 },
  head: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  icon: { paddingTop: 3 },
  ticket: { gap: space.xs, paddingTop: space.sm },
  badges: { paddingTop: space.xs, paddingBottom: space.xs },
});
