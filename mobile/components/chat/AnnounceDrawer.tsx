import type { Announcement } from '@crew-travel/contract/chat/chat';
import { isBlank, MAX_MESSAGE_LENGTH, messageLength } from '@crew-travel/contract/chat/chatRules';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import type { ReactElement } from 'react';
import { ActionButton, ChoiceField, Notice, Drawer, SwitchRow, TextField } from '@/components/core';
import { usePublishedPlan } from '@/hooks/api/useChat';
import { useNow } from '@/hooks/ui/useNow';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { ItemChoice } from './ItemChoice';

const EVERYONE = 'everyone';
const ONE_ITEM = 'item';

interface Props {
  weekendId: string;
  /** The composer's own text, so that closing the drawer loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
  onSend: (announcement: Announcement) => void;
  onClose: () => void;
}

function comingFirst(items: PlanItem[], nowMs: number): PlanItem[] {
  const peopled = items.filter(({ assigneeIds }) => assigneeIds.length > 0).sort(byStart);
  const isPast = ({ start }: PlanItem) => Date.parse(start.at) < nowMs;
  return [...peopled.filter((item) => !isPast(item)), ...peopled.filter(isPast).reverse()];
}

function textError(text: string): string | undefined {
  if (isBlank(text)) return 'Write the announcement.';
  return messageLength(text.trim()) > MAX_MESSAGE_LENGTH
    ? `Use at most ${MAX_MESSAGE_LENGTH} characters.`
    : undefined;
}

export function AnnounceDrawer({ weekendId, text, onChangeText, onSend, onClose }: Props): ReactElement {
  const { plan, error } = usePublishedPlan(weekendId);
  const items = comingFirst(plan?.items ?? [], useNow());
  const form = useCheckedForm({ text, audience: EVERYONE, itemId: '', cardChoice: null as boolean | null });
  const { audience, itemId, cardChoice } = form.values;
  const item = items.find(({ id }) => id === itemId);
  const withCard = cardChoice ?? audience === ONE_ITEM;
  const needsItem = withCard || audience === ONE_ITEM;
  const hotels = plan?.hotels.filter(({ id }) =>
    plan.rooms.some((room) => room.hotelId === id && room.occupants.length > 0),
  );
  const audiences = [
    { value: EVERYONE, label: 'Everyone', icon: 'people' as const },
    ...(items.length > 0 ? [{ value: ONE_ITEM, label: 'People on an item', icon: 'bus' as const }] : []),
    ...(hotels ?? []).map(({ id, name }) => ({ value: id, label: name, icon: 'bed' as const })),
  ];

  function read(): Announcement {
    const to: Announcement['to'] =
      audience === ONE_ITEM ? { kind: 'item', id: itemId } : { kind: 'hotel', id: audience };
    return { ...(withCard && { itemId }), ...(audience !== EVERYONE && { to }) };
  }
  const missing = { text: textError(text), itemId: needsItem && !item ? 'Choose the item.' : undefined };
  const send = () => form.submit(read, onSend, missing);

  return (
    <Drawer
      open
      title="New announcement"
      onClose={onClose}
      footer={<ActionButton icon="megaphone" label="Announce" onPress={send} />}
    >
      <TextField
        multiline
        label="Announcement"
        hint="It stays pinned for each person until they tap “Got it”."
        error={form.errors.text && missing.text}
        value={text}
        onChangeText={onChangeText}
      />
      <ChoiceField
        label="To"
        options={audiences}
        {...form.choice('audience')}
        hint={audience === EVERYONE ? undefined : 'Only they and the office see it and its replies.'}
      />
      {!plan && error && (
        <Notice icon="cloud-offline" message="Choosing an item or a hotel needs a connection." />
      )}
      {items.length > 0 && (
        <SwitchRow
          label="Show an item as a card"
          detail="Its people always see its current time."
          {...form.choice('cardChoice')}
          value={withCard}
        />
      )}
      {needsItem && (
        <ItemChoice
          label="Item"
          items={items}
          chosen={item}
          error={form.errors.itemId}
          onChange={(id = '') => form.change({ itemId: id })}
        />
      )}
    </Drawer>
  );
}
