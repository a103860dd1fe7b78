import type { Message } from '@crew-travel/contract/chat/chat';
import { excerptOf } from '@crew-travel/contract/chat/chatRules';
import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  IconButton,
  Initials,
  ListRow,
  Notice,
  RowGroup,
  SectionHeading,
  Drawer,
} from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { ReminderOutcome } from '@/components/notifications/ReminderOutcome';
import { useAnnouncementReceipts, useRemind } from '@/hooks/api/useChat';
import { errorWords } from '@/lib/api/errors';
import { call } from '@/lib/itinerary/reachOut';

interface Props {
  announcement: Message;
  onClose: () => void;
}

export function ReceiptsDrawer({ announcement, onClose }: Props): ReactElement {
  const read = useAnnouncementReceipts(announcement);
  const { data } = read;
  const remind = useRemind(announcement);
  const waiting = data?.waiting ?? [];
  const others = waiting.filter(({ id }) => !remind.data?.unreached.some(({ userId }) => userId === id));
  const footer = waiting.length > 0 && (
    <>
      {remind.error && <Notice tone="red" message={errorWords(remind.error)} />}
      <ActionButton
        label={`Remind ${countedPeople(waiting.length)}`}
        busy={remind.isPending}
        onPress={() => remind.mutate()}
      />
    </>
  );

  return (
    <Drawer
      open
      title="Who has confirmed"
      label={`To ${announcement.audienceName ?? 'everyone'}`}
      onClose={onClose}
      footer={footer}
    >
      <AppText tone="quiet">{excerptOf(announcement.body)}</AppText>
      <ReadState reads={[read]} />
      {data && waiting.length === 0 && <Notice tone="green" message="Nobody is left to confirm." />}
      {remind.data && waiting.length > 0 && <ReminderOutcome {...remind.data} />}
      {others.length > 0 && (
        <>
          <SectionHeading small title={`Not yet · ${others.length}`} />
          <RowGroup>
            {others.map(({ id, displayName, phone }) => (
              <ListRow
                key={id}
                title={displayName}
                leading={<Initials name={displayName} />}
                actions={
                  phone ? (
                    <IconButton icon="call" label={`Call ${displayName}`} onPress={() => call(phone)} />
                  ) : null
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {data && data.confirmed.length > 0 && (
        <>
          <SectionHeading small title={`Confirmed · ${data.confirmed.length}`} />
          <AppText>{data.confirmed.map(({ displayName }) => displayName).join(', ')}</AppText>
        </>
      )}
    </Drawer>
  );
}
