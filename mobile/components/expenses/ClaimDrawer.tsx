import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Cluster, Drawer, Notice } from '@/components/core';
import { RefusalNotice } from '@/components/forms/RefusalNotice';
import { useClaims } from '@/hooks/api/useExpenses';
import { useActing } from '@/hooks/session/useActing';
import { travelPaths } from '@/lib/api/travelPaths';
import { confirmThen } from '@/lib/feedback/confirmThen';
import {
  isBeingDeleted,
  isReviewed,
  latestPhotoIn,
  refusedIn,
  standingOf,
  type ClaimLine,
} from '@/lib/paperwork/claimLines';
import { ClaimFacts } from './ClaimFacts';
import { ClaimForm } from './ClaimForm';

export function ClaimDrawer({ line, onClose }: { line: ClaimLine; onClose: () => void }): ReactElement {
  const { person, readOnly } = useActing();
  const claims = useClaims();
  const [editing, setEditing] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  const refused = refusedIn(line);
  const canChange = !readOnly && !isReviewed(line) && !isBeingDeleted(line);
  const rejected = !readOnly && line.stored?.status === 'rejected' ? line.stored : undefined;
  const corrections = claims.lines.filter(
    ({ fields }) => line.stored && fields.correctsId === line.stored.id,
  );
  const sentAgainAs = corrections.map(({ fields }) => moneyText(fields)).join(' and ');
  const remove = () =>
    confirmThen(
      { title: 'Delete this claim?', message: 'Its receipt goes too.', confirmLabel: 'Delete claim' },
      () => claims.remove(line).then(onClose),
    );

  if (correcting) return <ClaimForm rejected={rejected} onClose={onClose} />;
  return (
    <Drawer
      open
      title={moneyText(line.fields)}
      label={person.displayName}
      onClose={onClose}
      footer={
        rejected ? (
          <ActionButton
            kind={sentAgainAs ? 'secondary' : 'primary'}
            label={sentAgainAs ? 'Send another from it' : 'Correct and send again'}
            onPress={() => setCorrecting(true)}
          />
        ) : (
          canChange && (
            <Cluster>
              <ActionButton kind="danger" label="Delete" onPress={remove} style={styles.delete} />
              <ActionButton label="Edit" onPress={() => setEditing(true)} style={styles.edit} />
            </Cluster>
          )
        )
      }
    >
      {refused && <RefusalNotice entry={refused} />}
      {sentAgainAs !== '' && <Notice message={`Already corrected, and sent again as ${sentAgainAs}.`} />}
      <ClaimFacts
        claim={line.fields}
        standing={standingOf(line)}
        stored={line.stored}
        unsent={isReviewed(line) ? undefined : latestPhotoIn(line)}
        list={travelPaths.expenses.own}
      />
      {editing && <ClaimForm line={line} onClose={() => setEditing(false)} />}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  delete: { flexGrow: 1 },
  edit: { flexGrow: 3 },
});
