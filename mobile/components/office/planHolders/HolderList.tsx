import type { PlanHolder } from '@crew-travel/contract/checks/readiness';
import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { ActionButton, FigureStrip, IconButton, Notice, StatusChip } from '@/components/core';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { NoRows } from '@/components/office/tables/NoRows';
import { useOutsideServices } from '@/hooks/api/useWeekends';
import { useRemind } from '@/hooks/api/useChecks';
import { useSearch } from '@/hooks/ui/useSearch';
import { call } from '@/lib/itinerary/reachOut';
import type { OfficeView } from '@/lib/office/officeView';
import { HOLDER_CHIPS, HolderRow, unseenInWords } from './HolderRow';

const COLUMNS: Column<PlanHolder>[] = [
  { title: 'Person', look: 'name', cell: ({ displayName }) => displayName },
  { title: 'The plan', width: 160, cell: ({ state }) => <StatusChip {...HOLDER_CHIPS[state]} /> },
  { title: 'Soonest change', look: 'quiet', flex: 2.4, cell: unseenInWords },
  { title: 'Phone', look: 'code', width: 140, cell: ({ phone }) => phone },
];

export function HolderList({ office, holders }: { office: OfficeView; holders: PlanHolder[] }): ReactElement {
  const { remind, busy } = useRemind(office.live.weekend.id);
  const pushIsOff = useOutsideServices().data?.push === false;
  const search = useSearch(holders, ({ userId, displayName }) => [
    displayName,
    ...(office.peopleById.get(userId)?.groups ?? []),
  ]);
  const canRemind = ({ state }: PlanHolder): boolean =>
    !pushIsOff && (state === 'notOnPhone' || state === 'onPhone');
  const behind = search.found.filter(canRemind);
  const count = (wanted: PlanHolder['state']): number =>
    search.found.filter(({ state }) => state === wanted).length;

  const buttons = (holder: PlanHolder): ReactElement => (
    <>
      {canRemind(holder) && (
        <IconButton
          icon="notifications"
          label={`Remind ${holder.displayName}`}
          disabled={busy}
          onPress={() => remind([holder])}
        />
      )}
      {holder.phone && holder.state !== 'acknowledged' ? (
        <IconButton icon="call" label={`Call ${holder.displayName}`} onPress={() => call(holder.phone)} />
      ) : null}
    </>
  );

  return (
    <DeskTable
      rows={search.found}
      keyOf={({ userId }) => userId}
      columns={COLUMNS}
      rowTestID="holder"
      actions={{ width: 96, of: buttons }}
      phoneRow={(holder) => <HolderRow holder={holder} actions={buttons(holder)} />}
      tools={
        <>
          <FigureStrip
            figures={[
              { label: 'Not in', value: count('notSignedIn'), attention: count('notSignedIn') > 0 },
              { label: 'Old plan', value: count('notOnPhone'), attention: count('notOnPhone') > 0 },
              { label: 'On phone', value: count('onPhone') },
              { label: 'Got it', value: count('acknowledged') },
            ]}
          />
          {pushIsOff && (
            <Notice message="Push is off on this server, so reminders cannot reach a phone. Call instead." />
          )}
          <DeskTools search={search} searchLabel="Person or group">
            {behind.length > 0 && (
              <ActionButton
                compact
                icon="notifications"
                label={`Remind ${countedPeople(behind.length)}`}
                busy={busy}
                onPress={() => remind(behind)}
              />
            )}
          </DeskTools>
        </>
      }
      empty={
        <NoRows
          search={search}
          icon="people"
          title="Nobody is travelling yet"
          message="People appear here once a plan is published for them."
        />
      }
    />
  );
}
