import { routeText } from '@crew-travel/contract/trip/placeWords';
import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import { entryOf } from '@crew-travel/contract/trip/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { AppText, Card, Cluster, Divider, Note, StatusChip } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { planBadge } from '@/lib/flights/planBadge';
import { instantText } from '@/lib/time/formats';

interface Props {
  item: PlanItem;
  status: FlightStatus | undefined;
}

/** The flight, and the badge that those aboard see now. */
export function FlightSummary({ item, status }: Props): ReactElement {
  const badge = planBadge(item, status, useNow());
  const origin = status?.setByOffice ? 'Set by the office' : 'From the flight source';
  return (
    <Card>
      <AppText variant="label">
        {dotted(item.flightIata, routeText(entryOf(item)), `${item.assigneeIds.length} aboard`)}
      </AppText>
      <AppText variant="card">{item.title}</AppText>
      <Note mono>{instantText(item.start.at, item.start.zone)}</Note>
      <Divider />
      <Cluster>
        <StatusChip label={badge.label} tone={badge.tone} />
        {badge.gate ? <StatusChip label={`Gate ${badge.gate}`} tone="ink" /> : null}
      </Cluster>
      <Note>{badge.asOf ? `${origin}, ${badge.asOf}` : 'Nothing is known of it yet.'}</Note>
    </Card>
  );
}
