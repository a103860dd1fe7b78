import type { ListedFinding } from '@crew-travel/contract/readiness';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Card, Cluster, StatusChip } from '@/components/core';
import type { NameOf } from '@/lib/office/officeView';

interface Props {
  weekendId: string;
  finding: ListedFinding;
  nameOf: NameOf;
  onDismiss: (findingId: string, dismissed: boolean) => void;
}

const ITEM_KINDS: Record<string, string> = {
  twoPlaces: 'Two places at once',
  transferBeforeLanding: 'Leaves before landing',
  shortRest: 'Short rest',
  noWayHome: 'No way home',
  nothingPlanned: 'Nothing planned',
};
/** With more people than this, the message ends in "and 7 more". */
const NAMES_IN_MESSAGE = 4;

export function FindingCard({ weekendId, finding, nameOf, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, kind, message, userIds, itemIds, roomIds, dismissed } = finding;
  const [personId] = userIds;
  const itemId = kind === 'noWayHome' ? undefined : itemIds[0];
  const isAboutRooms = !(kind in ITEM_KINDS);
  const openFix = (): void =>
    isAboutRooms
      ? navigation.navigate('OfficeRooms', { weekendId, roomId: roomIds[0], personId })
      : navigation.navigate('OfficeBoard', itemId ? { weekendId, itemId } : { weekendId, personId });

  return (
    <Card testID="finding">
      <StatusChip label={ITEM_KINDS[kind] ?? 'Rooms'} tone={dismissed ? 'neutral' : 'amber'} />
      <AppText tone={dismissed ? 'quiet' : 'ink'}>{message}</AppText>
      {userIds.length > NAMES_IN_MESSAGE && (
        <AppText variant="note" tone="quiet">
          {userIds.map(nameOf).sort().join(', ')}
        </AppText>
      )}
      <Cluster>
        {!dismissed && (
          <ActionButton compact label="Fix" accessibilityLabel={`Fix: ${message}`} onPress={openFix} />
        )}
        <ActionButton
          compact
          kind="secondary"
          label={dismissed ? 'Bring back' : 'Dismiss'}
          onPress={() => onDismiss(id, !dismissed)}
        />
      </Cluster>
    </Card>
  );
}
