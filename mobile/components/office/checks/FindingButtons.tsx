import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Chip, Cluster } from '@/components/core';
import { useDismissal } from '@/hooks/api/useChecks';
import { isAboutRooms } from './findingWords';
import { FixDrawer } from './FixDrawer';

const NEEDS_REBOOKING = ['flightCancelled', 'missedConnection'];

export function FindingButtons({
  weekendId,
  finding,
}: {
  weekendId: string;
  finding: ListedFinding;
}): ReactElement {
  const navigation = useNavigation();
  const dismiss = useDismissal(weekendId);
  const { id, kind, message, userIds, itemIds, roomIds, fixes, dismissed } = finding;
  const [isFixing, setFixing] = useState(false);
  const [personId] = userIds;
  const itemId = kind === 'noWayHome' ? undefined : itemIds[0];

  const editByHand = (): void =>
    isAboutRooms(finding)
      ? navigation.navigate('OfficeRooms', { weekendId, roomId: roomIds[0], personId })
      : navigation.navigate('OfficeBoard', itemId ? { weekendId, itemId } : { weekendId, personId });
  const openFix = (): void => {
    if (itemId && NEEDS_REBOOKING.includes(kind)) navigation.navigate('OfficeRebook', { weekendId, itemId });
    else if (fixes.length > 0) setFixing(true);
    else editByHand();
  };

  return (
    <Cluster>
      {!dismissed && (
        <Chip selected role="button" label="Fix" accessibilityLabel={`Fix: ${message}`} onPress={openFix} />
      )}
      <Chip label={dismissed ? 'Bring back' : 'Dismiss'} onPress={() => dismiss(id, !dismissed)} />
      {isFixing && (
        <FixDrawer
          weekendId={weekendId}
          finding={finding}
          onClose={() => setFixing(false)}
          onEditByHand={() => {
            setFixing(false);
            editByHand();
          }}
        />
      )}
    </Cluster>
  );
}
