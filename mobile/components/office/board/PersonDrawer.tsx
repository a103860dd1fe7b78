import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import { useState, type ReactElement } from 'react';
import { ActionButton, Chip, Cluster, EmptyState, ListRow, RowGroup, Drawer } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { SendPlanDrawer } from '@/components/office/handouts/SendPlanDrawer';
import type { Board } from '@/hooks/board/useBoard';
import { askToConfirm } from '@/lib/feedback/confirm';
import { dateText, instantText } from '@/lib/time/formats';

interface Props {
  personId: string;
  board: Board;
  onViewAs: (withDraft: boolean) => void;
}

/** All that one person has in the weekend. */
export function PersonDrawer({ personId, board, onViewAs }: Props): ReactElement {
  const { office, actions, apply, busy, close } = board;
  const { plan, draft } = office;
  const [sending, setSending] = useState(false);
  const name = office.nameOf(personId);
  const items = plan.items.filter(({ assigneeIds }) => assigneeIds.includes(personId)).sort(byStart);
  const beds = plan.rooms.flatMap((room) =>
    room.occupants.filter(({ userId }) => userId === personId).map((stay) => ({ room, stay })),
  );

  const takeOff = async (): Promise<void> => {
    const sure = await askToConfirm({
      title: `Take ${name} off this weekend?`,
      message: 'They lose their items, their bed and the chat, and see the cancellations. Their claims stay.',
      confirmLabel: 'Take off',
      destructive: true,
    });
    if (!sure) return;
    await apply(() => ({
      summary: 'Took 1 person off the weekend',
      operations: operationsBetween(plan, planWithoutPeople(plan, [personId])),
    }));
  };

  if (sending) return <SendPlanDrawer office={office} userId={personId} onClose={close} />;
  return (
    <Drawer open label={office.peopleById.get(personId)?.groups.join(', ')} title={name} onClose={close}>
      <Cluster>
        <Chip
          icon="add"
          label="Add item"
          onPress={() => actions.create({ assigneeIds: [personId] }, plan.weekend.startDate)}
        />
        <Chip icon="eye" label="View as" onPress={() => onViewAs(false)} />
        {draft.length > 0 && <Chip icon="eye" label="View with the draft" onPress={() => onViewAs(true)} />}
        <Chip icon="share" label="Send the plan" onPress={() => setSending(true)} />
      </Cluster>
      {items.length + beds.length === 0 ? (
        <EmptyState title="Nothing planned" message="They see the weekend and its chat, and no items." />
      ) : (
        <RowGroup>
          {items.map((item) => (
            <ListRow
              key={item.id}
              icon={TYPE_ICONS[item.type]}
              title={item.title}
              detail={instantText(item.start.at, item.start.zone)}
              onPress={() => actions.edit(item)}
            />
          ))}
          {beds.map(({ room, stay }) => (
            <ListRow
              key={`${room.id} ${stay.checkIn}`}
              icon="bed"
              title={[plan.hotels.find(({ id }) => id === room.hotelId)?.name, room.roomNumber]
                .filter(Boolean)
                .join(', room ')}
              detail={`${dateText(stay.checkIn)} to ${dateText(stay.checkOut)}`}
            />
          ))}
        </RowGroup>
      )}
      <ActionButton kind="danger" label="Take off this weekend" busy={busy} onPress={takeOff} />
    </Drawer>
  );
}
