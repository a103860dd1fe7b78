import type { Person } from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { AppText, Initials, ListRow, StatusChip } from '@/components/core';
import { personLabel, positionOf, STATE_CHIPS } from './personWords';

export function PersonRow({ person, onPress }: { person: Person; onPress: () => void }): ReactElement {
  const { displayName, phone, state } = person;
  return (
    <ListRow
      title={displayName}
      detail={positionOf(person)}
      accessibilityLabel={personLabel(person)}
      leading={<Initials name={displayName} />}
      trailing={<StatusChip {...STATE_CHIPS[state]} />}
      onPress={onPress}
    >
      {phone ? (
        <AppText variant="monoNote" tone="quiet">
          {phone}
        </AppText>
      ) : null}
    </ListRow>
  );
}
