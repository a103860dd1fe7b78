import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Card,
  Chip,
  ChoiceField,
  Cluster,
  ListRow,
  Note,
  Notice,
  RowGroup,
  SectionHeading,
} from '@/components/core';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import { DeskColumns } from '@/components/office/imports/DeskColumns';
import { usePrint } from '@/hooks/api/useHandouts';
import { travelPaths } from '@/lib/api/travelPaths';
import { daysOf } from '@/lib/board/boardDays';
import type { OfficeView } from '@/lib/office/officeView';
import { groupsOf } from '@/lib/office/peopleWords';
import { dateText } from '@/lib/time/formats';
import { ManifestList } from './ManifestList';

export function PrintChoices({ office }: { office: OfficeView }): ReactElement {
  const { live } = office;
  const weekendId = live.weekend.id;
  const print = usePrint();
  const [chosen, setChosen] = useState('');
  const [picking, setPicking] = useState(false);
  const partyIds = partyOf(live);
  const party = office.people.filter(({ id }) => partyIds.has(id));
  const groups = groupsOf(party);
  const group = groups.has(chosen) ? chosen : undefined;
  const printFor = (page: 'schedule' | 'day' | 'people', date?: string): void =>
    print(travelPaths.handouts.forParty(weekendId, page), { group, date });

  const side = (
    <>
      {office.draft.length > 0 && <Notice message="Pages hold what is published. Your draft is left out." />}
      <SectionHeading title="The plan" />
      {groups.size > 0 && (
        <ChoiceField
          label="For"
          options={['', ...groups.keys()].map((value) => ({ value, label: value || 'Everyone' }))}
          value={group ?? ''}
          onChange={setChosen}
        />
      )}
      <RowGroup>
        <ListRow
          icon="list"
          title="Movement schedule"
          detail="Every day, with who is on what"
          onPress={() => printFor('schedule')}
        />
        <ListRow
          icon="people"
          title="Itineraries"
          detail={`${countedPeople((groups.get(chosen) ?? party).length)}, a page each, with references`}
          onPress={() => printFor('people')}
        />
        <ListRow icon="person" title="One person’s itinerary" onPress={() => setPicking(true)} />
      </RowGroup>
      <Card>
        <AppText variant="card" heading={3}>
          Day sheet
        </AppText>
        <Note>
          In large type, for the garage wall. Like the schedule, it leaves out references, seats, room numbers
          and notes.
        </Note>
        <Cluster>
          {daysOf(live).map((date) => (
            <Chip
              key={date}
              icon="print"
              label={dateText(date)}
              accessibilityLabel={`Print the day sheet of ${dateText(date)}`}
              onPress={() => printFor('day', date)}
            />
          ))}
        </Cluster>
      </Card>
    </>
  );
  return (
    <DeskColumns side={side}>
      <SectionHeading title="Manifests" />
      <ManifestList plan={live} />
      {picking && (
        <PeoplePicker
          single
          title="Whose itinerary?"
          people={party}
          onClose={() => setPicking(false)}
          onDone={([userId]) => {
            setPicking(false);
            if (userId) print(travelPaths.handouts.person(weekendId, userId));
          }}
        />
      )}
    </DeskColumns>
  );
}
