import type { ReactElement } from 'react';
import { RowGroup, Sheet } from '@/components/core';
import { useAccount } from '@/hooks/useAccount';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { PersonChoice } from './PersonChoice';

export function PersonSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { represented } = useAccount();
  const people = useFirstScreenful([null, ...represented]);
  return (
    <Sheet open small title="Whose plan?" onClose={onClose}>
      <RowGroup>
        {people.map((driver) => (
          <PersonChoice key={driver?.id ?? 'myself'} driver={driver} onChosen={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
