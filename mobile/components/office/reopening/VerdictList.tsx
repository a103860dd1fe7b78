import { Fragment, type ReactElement } from 'react';
import { Initials, ListRow, Note, SectionHeading, StatusChip } from '@/components/core';
import { CappedRows } from '@/components/core/CappedRows';
import { ROLE_NAMES } from '@/components/office/people/personWords';
import type { NameOf } from '@/lib/office/officeView';
import { isOnTeam } from '@/lib/office/peopleWords';
import type { Reviewed } from '@/lib/office/verdicts';
import { representsWords, verdictChip } from './verdictWords';

interface Props {
  everyone: Reviewed[];
  ownId: string;
  nameOf: NameOf;
  onOpen: (userId: string) => void;
}

/** By what the backup says, so that no row moves when it is corrected. Those who can see most come first. */
const SECTIONS = { coordinator: 'Coordinators', manager: 'Managers', crew: 'Crew', left: 'Had left already' };

export function VerdictList({ everyone, ownId, nameOf, onOpen }: Props): ReactElement[] {
  const row = (reviewed: Reviewed): ReactElement => {
    const { person, verdict, changes } = reviewed;
    const isOwn = person.id === ownId;
    const chip = isOwn ? ({ label: 'You', tone: 'neutral' } as const) : verdictChip(reviewed);
    return (
      <ListRow
        key={person.id}
        title={person.displayName}
        detail={verdict.email || 'No email'}
        leading={<Initials name={person.displayName} />}
        trailing={<StatusChip {...chip} />}
        onPress={isOwn ? undefined : () => onOpen(person.id)}
      >
        {changes.role && <Note>{`Now ${ROLE_NAMES[changes.role].toLowerCase()}`}</Note>}
        {verdict.role === 'manager' && (
          <Note>{`Represents ${representsWords(verdict.representedUserIds, nameOf)}`}</Note>
        )}
      </ListRow>
    );
  };
  return Object.entries(SECTIONS).flatMap(([key, title]) => {
    const rows = everyone.filter(({ person }) => (isOnTeam(person) ? person.role : 'left') === key);
    if (rows.length === 0) return [];
    return (
      <Fragment key={key}>
        <SectionHeading small title={`${title} · ${rows.length}`} />
        <CappedRows rows={rows} draw={row} />
      </Fragment>
    );
  });
}
