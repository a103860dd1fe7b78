import type { Reminded, Unreached } from '@crew-travel/contract/notifications/reach';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { IconButton, ListRow, Note, Notice, SectionHeading } from '@/components/core';
import { CappedRows } from '@/components/core/CappedRows';
import { call, copy, sendText } from '@/lib/itinerary/reachOut';
import { OBSTACLE_WORDS } from './reachWords';

function UnreachedRow({ displayName, phone, obstacle, text }: Unreached): ReactElement {
  return (
    <ListRow
      testID="unreached"
      title={displayName}
      detail={dotted(OBSTACLE_WORDS[obstacle], !phone && 'No phone number')}
      actions={
        <>
          {phone ? (
            <>
              <IconButton icon="call" label={`Call ${displayName}`} onPress={() => call(phone)} />
              <IconButton
                icon="chatbubble"
                label={`Text ${displayName}`}
                onPress={() => sendText(phone, text)}
              />
            </>
          ) : null}
          <IconButton
            icon="copy"
            label={`Copy the text for ${displayName}`}
            onPress={() => copy(text, 'Text')}
          />
        </>
      }
    >
      <Note mono selectable>
        {phone}
      </Note>
    </ListRow>
  );
}

export function sentInWords({ reminded, unreached }: Reminded): string {
  if (reminded > 0) return `Reminder sent to ${countedPeople(reminded)}.`;
  return unreached.length > 0 ? 'No reminder could be sent.' : 'Nobody needed a reminder.';
}

/** What came of Remind: how many were sent one, and a way to get hold of each of the rest. */
export function ReminderOutcome(outcome: Reminded): ReactElement {
  const { unreached } = outcome;
  const [first] = unreached;
  if (!first) return <Notice tone="green" message={sentInWords(outcome)} />;
  return (
    <>
      <Notice tone="amber" title={sentInWords(outcome)} message="Call or text whoever is listed below." />
      <SectionHeading small title={`Not reached · ${unreached.length}`} />
      <CappedRows rows={unreached} draw={(person) => <UnreachedRow key={person.userId} {...person} />} />
      <Note>
        {unreached.length > 1 ? 'Each has a text ready, such as' : 'The text is ready'}: “{first.text}”
      </Note>
    </>
  );
}
