import type { ReactElement } from 'react';
import { RowGroup, Drawer } from '@/components/core';
import { useAccount } from '@/hooks/session/useAccount';
import { useFirstScreenful } from '@/hooks/ui/useFirstScreenful';
import { PersonChoice } from './PersonChoice';

export function PersonDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { represented } = useAccount();
  const people = useFirstScreenful([null, ...represented]);
  return (
    <Drawer open small title="Whose plan?" onClose={onClose}>
      <RowGroup>
        {people.map((driver) => (
          <PersonChoice key={driver?.id ?? 'myself'} driver={driver} onChosen={onClose} />
        ))}
      </RowGroup>
    </Drawer>
  );
}
