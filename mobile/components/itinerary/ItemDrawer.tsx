import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { dateAt } from '@crew-travel/contract/time/time';
import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Cluster, Drawer } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { clocksOf } from '@/lib/itinerary/clocks';
import { dotted } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { dateText } from '@/lib/time/formats';
import { ClockPanel } from './ClockPanel';
import { DifferenceList } from './DifferenceList';
import { ItemBadges } from './ItemBadges';
import { ItemFacts } from './ItemFacts';
import { useItemActions } from './useItemActions';

interface Props {
  line: PlanLine;
  trip: Trip;
  onClose(): void;
}

export default function ItemDrawer({ line, trip, onClose }: Props): ReactElement {
  const nowMs = useNow();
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
      <ItemBadges line={line} nowMs={nowMs} />
      {line.differences.length > 0 && <DifferenceList differences={line.differences} variant="body" />}
      <ClockPanel line={line} clocks={clocksOf(line, line.weekendZone)} />
      <ItemFacts line={line} names={trip.names} />
      {others.length > 0 && (
        <Cluster>
          {others.map((action) => (
            <ActionButton key={action.label} compact kind="secondary" {...action} style={styles.action} />
          ))}
        </Cluster>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
