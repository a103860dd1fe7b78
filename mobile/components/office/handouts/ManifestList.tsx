import type { Plan } from '@crew-travel/contract/plan/plan';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { EmptyState, IconButton, ListRow, type IconName } from '@/components/core';
import { CappedRows } from '@/components/core/CappedRows';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { usePrint } from '@/hooks/api/useHandouts';
import { useSheetDownload } from '@/hooks/api/useSheets';
import { travelPaths } from '@/lib/api/travelPaths';
import { instantText } from '@/lib/time/formats';

interface Ride {
  id: string;
  icon: IconName;
  title: string;
  detail: string;
  count: number;
}

function ridesOf({ items, vehicles }: Plan): Ride[] {
  const timed = items
    .filter(({ type }) => type === 'flight' || type === 'transfer')
    .sort(byStart)
    .map(({ id, type, title, flightIata, start, assigneeIds }): Ride => {
      const detail = dotted(flightIata, instantText(start.at, start.zone));
      return { id, icon: TYPE_ICONS[type], title, detail, count: assigneeIds.length };
    });
  const cars = vehicles
    .map((car): Ride => ({
      id: car.id,
      icon: 'car',
      title: car.name,
      detail: car.plate,
      count: aboard(car).length,
    }))
    .sort((a, b) => a.title.localeCompare(b.title, undefined, { numeric: true }));
  return [...timed, ...cars].filter(({ count }) => count > 0);
}

export function ManifestList({ plan }: { plan: Plan }): ReactElement {
  const print = usePrint();
  const { download, busy } = useSheetDownload();
  const rides = ridesOf(plan);
  if (rides.length === 0)
    return (
      <EmptyState
        icon="bus"
        title="No passengers yet"
        message="Each flight, transfer and car appears here once someone is on it."
      />
    );
  return (
    <CappedRows
      rows={rides}
      draw={({ id, icon, title, detail, count }) => {
        const path = travelPaths.handouts.manifest(plan.weekend.id, id);
        return (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            detail={dotted(detail, countedPeople(count))}
            actions={
              <>
                <IconButton
                  icon="print"
                  label={`Print the manifest of ${title}`}
                  onPress={() => print(path)}
                />
                <IconButton
                  icon="download"
                  label={`Save the manifest of ${title} as a sheet`}
                  disabled={busy}
                  onPress={() => void download({ path, name: `Manifest ${title}`, format: 'xlsx' })}
                />
              </>
            }
          />
        );
      }}
    />
  );
}
