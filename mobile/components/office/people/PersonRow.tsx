import type { Person } from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { Initials, ListRow, Note, StatusChip } from '@/components/core';
import { chipOf, personLabel, positionOf } from './personWords';

export function PersonRow({ person, onPress }: { person: Person; onPress: () => void }): ReactElement {
  const { displayName, phone } = person;
  return (
    <ListRow
      title={displayName}
      detail={positionOf(person)}
      accessibilityLabel={personLabel(person)}
      leading={<Initials name={displayName} />}
      trailing={<StatusChip {...chipOf(person)} />}
      onPress={onPress}
    >
      <Note mono>{phone}</Note>
    </ListRow>
  );
}
