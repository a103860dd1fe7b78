import type { ReactElement } from 'react';
import { RowGroup, Sheet } from '@/components/core';
import { useAccount } from '@/hooks/useAccount';
import { PersonChoice } from './PersonChoice';

export function PersonSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { represented } = useAccount();
  return (
    <Sheet open small title="Whose plan?" onClose={onClose}>
      <RowGroup>
        {[null, ...represented].map((driver) => (
          <PersonChoice key={driver?.id ?? 'myself'} driver={driver} onChosen={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
