import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Card, Drawer } from '@/components/core';
import { findingChip } from './findingWords';
import { useFix } from './useFix';

interface Props {
  weekendId: string;
  finding: ListedFinding;
  onEditByHand(): void;
  onClose(): void;
}

/** Lists what each fix of a finding would do, and does the one that is chosen. */
export function FixDrawer({ weekendId, finding, onEditByHand, onClose }: Props): ReactElement {
  const { apply, busy, drafting } = useFix(weekendId, finding);
  const { label } = findingChip(finding);

  return (
    <Drawer
      open
      small
      label={drafting ? 'Draft' : 'Live once applied'}
      title={label}
      footer={<ActionButton kind="secondary" label="Edit by hand" onPress={onEditByHand} />}
      onClose={onClose}
    >
      <AppText tone="quiet">{finding.message}</AppText>
      {finding.fixes.map((fix, index) => (
        <Card key={index}>
          {fix.map(({ words }, line) => (
            <AppText key={line}>{words}</AppText>
          ))}
          <ActionButton
            label={drafting ? 'Add to draft' : 'Apply'}
            busy={busy}
            onPress={async () => (await apply(fix)) && onClose()}
          />
        </Card>
      ))}
    </Drawer>
  );
}
