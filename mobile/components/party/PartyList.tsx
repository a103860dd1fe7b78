import type { PartyMember } from '@crew-travel/contract/people/party';
import { dotted } from '@crew-travel/contract/text/dotted';
import { Fragment, useState, type ReactElement } from 'react';
import { ActionButton, Note, SearchField, SectionHeading } from '@/components/core';
import { AfterFirstFrame } from '@/components/core/AfterFirstFrame';
import { CappedRows } from '@/components/core/CappedRows';
import { useAccount } from '@/hooks/session/useAccount';
import { useSearch } from '@/hooks/ui/useSearch';
import { byGroup } from '@/lib/party/partyWords';
import { TravellerRow } from './TravellerRow';

const GROUPS_IN_FIRST_FRAME = 2;
const GROUPS_AT_A_TIME = 15;

export function PartyList({ party }: { party: PartyMember[] }): ReactElement {
  const { user } = useAccount();
  const { text, setText, found } = useSearch(party, ({ displayName, groups }) => [displayName, ...groups]);
  const sections = found === party ? byGroup(party) : [{ name: 'Found', members: found }];
  const [shown, setShown] = useState(GROUPS_AT_A_TIME);
  const drawn = sections.slice(0, shown).map(({ name, members }) => (
    <Fragment key={name}>
      <SectionHeading small title={`${name} · ${members.length}`} />
      <CappedRows
        rows={members}
        draw={({ id, displayName, groups, phone }) => (
          <TravellerRow
            key={id}
            name={displayName}
            detail={dotted(id === user.id && 'You', ...groups.filter((group) => group !== name))}
            phone={id === user.id ? '' : phone}
          />
        )}
      />
    </Fragment>
  ));
  return (
    <>
      <SearchField label="Find a name or group" value={text} onChangeText={setText} />
      {drawn.slice(0, GROUPS_IN_FIRST_FRAME)}
      <AfterFirstFrame>{() => drawn.slice(GROUPS_IN_FIRST_FRAME)}</AfterFirstFrame>
      {sections.length > shown && (
        <ActionButton
          kind="secondary"
          label={`Show more groups (${sections.length - shown})`}
          onPress={() => setShown(shown + GROUPS_AT_A_TIME)}
        />
      )}
      <Note>Each person chooses in Settings whether to share their number.</Note>
    </>
  );
}
