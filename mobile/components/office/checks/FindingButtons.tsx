import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip, Cluster } from '@/components/core';
import { useDismissal } from '@/hooks/api/useChecks';
import { isAboutRooms } from './findingWords';

export function FindingButtons({
  weekendId,
  finding,
}: {
  weekendId: string;
  finding: ListedFinding;
}): ReactElement {
  const navigation = useNavigation();
  const dismiss = useDismissal(weekendId);
  const { id, kind, message, userIds, itemIds, roomIds, dismissed } = finding;
  const [personId] = userIds;
  const itemId = kind === 'noWayHome' ? undefined : itemIds[0];

  const openFix = (): void =>
    isAboutRooms(finding)
      ? navigation.navigate('OfficeRooms', { weekendId, roomId: roomIds[0], personId })
      : navigation.navigate('OfficeBoard', itemId ? { weekendId, itemId } : { weekendId, personId });

  return (
    <Cluster>
      {!dismissed && (
        <Chip selected role="button" label="Fix" accessibilityLabel={`Fix: ${message}`} onPress={openFix} />
      )}
      <Chip label={dismissed ? 'Bring back' : 'Dismiss'} onPress={() => dismiss(id, !dismissed)} />
    </Cluster>
  );
}
