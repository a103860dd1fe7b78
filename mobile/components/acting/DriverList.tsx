import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup, SectionHeading, ToolButton } from '@/components/core';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { PersonChoice } from './PersonChoice';

/** For a manager's own home screen, which often has no trips at all. */
export function DriverList(): ReactElement | null {
  const navigation = useNavigation();
  const { represented } = useAccount();
  const { actingAs } = useActing();
  if (actingAs || represented.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Your drivers"
        trailing={
          represented.length > 1 && (
            <ToolButton icon="list" label="Timeline" onPress={() => navigation.navigate('Drivers')} />
          )
        }
      />
      <RowGroup>
        {represented.map((driver) => (
          <PersonChoice key={driver.id} driver={driver} />
        ))}
      </RowGroup>
    </>
  );
}
