import type { Person } from '@crew-travel/contract/people/people';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Card, Drawer, Notice, SectionHeading, ToolButton } from '@/components/core';
import { ReadGate } from '@/components/loading/ReadGate';
import { useHoldings, useTeamActions } from '@/hooks/api/usePeople';
import { showToast } from '@/lib/feedback/toast';

/** Deactivates someone, beside the list of what they still hold. */
export function LeaverDrawer({ person, onClose }: { person: Person; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const holdings = useHoldings(person.id);
  const { setActive, busy } = useTeamActions();
  const hasLeft = person.state === 'deactivated';
  const deactivate = async (): Promise<void> => {
    if (await setActive(person.id, false)) showToast(`${person.displayName} is deactivated.`);
  };
  const openDeletions = (): void => {
    onClose();
    navigation.navigate('OfficeDeletions');
  };
  const handOver = (weekendId: string): void => {
    onClose();
    navigation.navigate('OfficeSwap', { weekendId, personId: person.id });
  };

  return (
    <Drawer
      open
      label={hasLeft ? 'Has left' : 'Deactivate'}
      title={person.displayName}
      onClose={onClose}
      footer={
        hasLeft ? (
          <ActionButton kind="secondary" label="Delete their data…" onPress={openDeletions} />
        ) : (
          <ActionButton kind="danger" label="Deactivate now" busy={busy} onPress={deactivate} />
        )
      }
    >
      <AppText tone="quiet">
        Deactivating signs them out everywhere, stops their notifications and calendar, and clears their phone
        when it next connects. Their items and beds stay until you hand them over.
      </AppText>
      <SectionHeading small title="Still holds" />
      <ReadGate read={holdings}>
        {(weekends) =>
          weekends.length === 0 ? (
            <Notice tone="green" message="Nothing in any weekend to come." />
          ) : (
            weekends.map(({ weekendId, weekendName, lines }) => (
              <Card key={weekendId}>
                <AppText variant="card">{weekendName}</AppText>
                {lines.map((line, index) => (
                  <AppText key={index} variant="note">
                    {line}
                  </AppText>
                ))}
                <ToolButton
                  icon="swap-horizontal"
                  label="Hand over"
                  accessibilityLabel={`Hand over ${weekendName}`}
                  onPress={() => handOver(weekendId)}
                />
              </Card>
            ))
          )
        }
      </ReadGate>
    </Drawer>
  );
}
