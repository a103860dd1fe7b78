import type { ReachedHolder, Reminded } from '@crew-travel/contract/notifications/reach';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, Drawer, FigureStrip, IconButton, StatusChip } from '@/components/core';
import { ReminderOutcome, sentInWords } from '@/components/notifications/ReminderOutcome';
import { SendPlanDrawer } from '@/components/office/handouts/SendPlanDrawer';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { useRemind } from '@/hooks/api/useChecks';
import { useSearch } from '@/hooks/ui/useSearch';
import { showToast } from '@/lib/feedback/toast';
import { call } from '@/lib/itinerary/reachOut';
import type { OfficeView } from '@/lib/office/officeView';
import { HOLDER_CHIPS, HolderRow, ReachText, unseenInWords } from './HolderRow';

const STATES = Object.keys(HOLDER_CHIPS) as ReachedHolder['state'][];

const COLUMNS: Column<ReachedHolder>[] = [
  { title: 'Person', look: 'name', cell: ({ displayName }) => displayName },
  { title: 'The plan', width: 130, cell: ({ state }) => <StatusChip {...HOLDER_CHIPS[state]} /> },
  { title: 'Reached by', width: 164, cell: ({ reach }) => <ReachText reach={reach} /> },
  { title: 'Soonest change', look: 'quiet', flex: 2.4, cell: unseenInWords },
  { title: 'Phone', look: 'code', width: 140, cell: ({ phone }) => phone },
];

export function HolderList({
  office,
  holders,
}: {
  office: OfficeView;
  holders: ReachedHolder[];
}): ReactElement {
  const { remind: send, busy } = useRemind(office.live.weekend.id);
  const [outcome, setOutcome] = useState<Reminded>();
  const [sendingTo, setSendingTo] = useState<string>();
  async function remind(chosen: ReachedHolder[]): Promise<void> {
    const sent = await send(chosen);
    if (sent?.unreached.length === 0) showToast(sentInWords(sent));
    else setOutcome(sent);
  }
  const search = useSearch(holders, ({ userId, displayName }) => [
    displayName,
    ...(office.peopleById.get(userId)?.groups ?? []),
  ]);
  const canRemind = ({ state }: ReachedHolder): boolean => state !== 'acknowledged';
  const behind = search.found.filter(canRemind);
  const count = (wanted: ReachedHolder['state']): number =>
    search.found.filter(({ state }) => state === wanted).length;

  const buttons = (holder: ReachedHolder): ReactElement => (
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
      <IconButton
        icon="share"
        label={`Send the plan to ${holder.displayName}`}
        onPress={() => setSendingTo(holder.userId)}
      />
    </>
  );

  return (
    <>
      <DeskTable
        search={search}
        keyOf={({ userId }) => userId}
        columns={COLUMNS}
        rowTestID="holder"
        actions={{ width: 140, of: buttons }}
        phoneRow={(holder) => <HolderRow holder={holder} actions={buttons(holder)} />}
        tools={
          <>
            <FigureStrip
              figures={STATES.map((state) => ({
                label: HOLDER_CHIPS[state].label,
                value: count(state),
                attention: (state === 'notSignedIn' || state === 'notOnPhone') && count(state) > 0,
              }))}
            />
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
        empty={{
          icon: 'people',
          title: 'Nobody is travelling yet',
          message: 'People appear here once a plan is published for them.',
        }}
      />
      {sendingTo && (
        <SendPlanDrawer office={office} userId={sendingTo} onClose={() => setSendingTo(undefined)} />
      )}
      {outcome && (
        <Drawer
          open
          label={office.live.weekend.name}
          title="Who was not reached"
          onClose={() => setOutcome(undefined)}
        >
          <ReminderOutcome {...outcome} />
        </Drawer>
      )}
    </>
  );
}
