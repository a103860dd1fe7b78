import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { dateAt } from '@crew-travel/contract/time/time';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Cluster, Drawer, StatusChip, ToolButton } from '@/components/core';
import { AskOfficeButton } from '@/components/party/AskOfficeButton';
import { Companions } from '@/components/party/Companions';
import { useNow } from '@/hooks/ui/useNow';
import { detailsBesideTicket } from '@/lib/itinerary/changeNews';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { dateText } from '@/lib/time/formats';
import { AirportBy } from './AirportBy';
import { DifferenceList } from './DifferenceList';
import { ItemBadges } from './ItemBadges';
import { ItemFacts } from './ItemFacts';
import { Ticket } from './Ticket';
import { useItemActions } from './useItemActions';

interface Props {
  line: PlanLine;
  trip: Trip;
  onClose(): void;
}

export function ItemDrawer({ line, trip, onClose }: Props): ReactElement {
  const nowMs = useNow();
  const details = detailsBesideTicket(line);
  const [first, ...others] = useItemActions(line, trip.weekend.dutyPhone).map((action) => ({
    ...action,
    onPress() {
      onClose();
      action.onPress();
    },
  }));
  return (
    <Drawer
      open
      label={dotted(TYPE_NAMES[line.type], dateText(dateAt(line.dueAt, line.startZone)))}
      title={line.title}
      onClose={onClose}
      footer={first && <ActionButton {...first} />}
    >
      {line.mark === 'cancelled' && <StatusChip label="Cancelled" tone="red" />}
      <ItemBadges line={line} nowMs={nowMs} />
      <Ticket line={line} />
      {details.length > 0 && <DifferenceList differences={details} variant="body" />}
      <AirportBy line={line} nowMs={nowMs} />
      <ItemFacts line={line} />
      {others.length > 0 && (
        <Cluster>
          {others.map((action) => (
            <ToolButton key={action.label} {...action} style={styles.action} />
          ))}
        </Cluster>
      )}
      <AskOfficeButton about={line.id} onLeave={onClose} />
      {(line.stay || line.companions.length > 0) && <Companions item={line} trip={trip} />}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
