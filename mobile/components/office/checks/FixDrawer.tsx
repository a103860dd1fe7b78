import { planAfterFix } from '@crew-travel/contract/checks/fixes';
import type { Fix, ListedFinding } from '@crew-travel/contract/checks/readiness';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, AppText, Card, Drawer } from '@/components/core';
import { useOfficePlan, usePlanWriter } from '@/hooks/api/usePlan';
import { space } from '@/theme';
import { findingChip } from './findingWords';

interface Props {
  weekendId: string;
  finding: ListedFinding;
  onEditByHand(): void;
  onClose(): void;
}

/** Lists what each fix of a finding would do, and does the one that is chosen. */
export function FixDrawer({ weekendId, finding, onEditByHand, onClose }: Props): ReactElement {
  const { office } = useOfficePlan(weekendId);
  const { submit, busy } = usePlanWriter(weekendId);
  const { label } = findingChip(finding);

  async function apply(fix: Fix): Promise<void> {
    if (!office) return;
    const operations = operationsBetween(office.plan, planAfterFix(office.plan, fix, randomUUID));
    if (await submit({ summary: `Fixed “${label}”`, operations })) onClose();
  }

  return (
    <Drawer
      open
      small
      label={office?.drafting ? 'Draft' : 'Live once applied'}
      title={label}
      footer={<ActionButton kind="secondary" label="Edit by hand" onPress={onEditByHand} />}
      onClose={onClose}
    >
      <AppText tone="quiet">{finding.message}</AppText>
      {finding.fixes.map((fix, index) => (
        <Card key={index} style={styles.fix}>
          {fix.map(({ words }, line) => (
            <AppText key={line}>{words}</AppText>
          ))}
          <ActionButton
            label={office?.drafting ? 'Add to draft' : 'Apply'}
            busy={busy}
            onPress={() => apply(fix)}
          />
        </Card>
      ))}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  fix: { gap: space.md, padding: space.lg },
});
