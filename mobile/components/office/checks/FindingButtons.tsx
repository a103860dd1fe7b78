import { isAboutPapers, needsRebooking } from '@crew-travel/contract/checks/findingKinds';
import type { Fix, ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Chip, Cluster } from '@/components/core';
import { useDismissal } from '@/hooks/api/useChecks';
import { isAboutRooms } from './findingWords';
import { FixDrawer } from './FixDrawer';
import { useFix } from './useFix';

interface Props {
  weekendId: string;
  finding: ListedFinding;
}

/** Moving linked times removes nothing, so it says what it does and asks no more. */
function FixAtOnce({ weekendId, finding, fix }: Props & { fix: Fix }): ReactElement {
  const { apply } = useFix(weekendId, finding);
  return (
    <>
      <AppText variant="noteStrong" style={styles.line}>
        {fix.map(({ words }) => `${words}?`).join(' ')}
      </AppText>
      <Chip
        selected
        role="button"
        label="Fix"
        accessibilityLabel={`Fix: ${finding.message}`}
        onPress={() => apply(fix)}
      />
    </>
  );
}

export function FindingButtons({ weekendId, finding }: Props): ReactElement {
  const navigation = useNavigation();
  const dismiss = useDismissal(weekendId);
  const { id, kind, message, userIds, itemIds, roomIds, fixes, dismissed } = finding;
  const [isFixing, setFixing] = useState(false);
  const [personId] = userIds;
  const itemId = kind === 'noWayHome' ? undefined : itemIds[0];

  const editByHand = (): void =>
    finding.vehicleIds
      ? navigation.navigate('OfficeCars', { weekendId })
      : isAboutRooms(finding)
        ? navigation.navigate('OfficeRooms', { weekendId, roomId: roomIds[0], personId })
        : navigation.navigate('OfficeBoard', itemId ? { weekendId, itemId } : { weekendId, personId });
  const rebooks = needsRebooking(finding) || (kind === 'connectionAtRisk' && fixes.length === 0);
  const linkedMove = !rebooks && fixes.find((fix) => fix.every(({ action }) => action === 'wait'));
  const openFix = (): void => {
    if (itemId && rebooks) navigation.navigate('OfficeRebook', { weekendId, itemId });
    else if (isAboutPapers(finding))
      navigation.navigate('OfficePapers', {
        askOf: personId,
        type: kind === 'visaExpires' ? 'visa' : 'passport',
      });
    else if (fixes.length > 0) setFixing(true);
    else if (finding.fixInWeekendId)
      navigation.navigate('OfficeCheck', { weekendId: finding.fixInWeekendId });
    else editByHand();
  };

  return (
    <Cluster>
      {!dismissed && linkedMove && <FixAtOnce weekendId={weekendId} finding={finding} fix={linkedMove} />}
      {!dismissed && !linkedMove && (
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

const styles = StyleSheet.create({
  line: { width: '100%' },
});
