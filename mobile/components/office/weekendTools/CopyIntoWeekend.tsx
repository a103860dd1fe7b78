import { copiedPlan } from '@crew-travel/contract/plan/planCopy';
import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { recordCount } from '@crew-travel/contract/plan/planRecords';
import type { ReactElement } from 'react';
import { ActionButton, Notice } from '@/components/core';
import { useOfficePlan, usePlanWriter } from '@/hooks/api/usePlan';
import type { OfficeView } from '@/lib/office/officeView';

interface Props {
  source: OfficeView;
  weekendId: string;
  onCopied: (weekendId: string) => void;
}

/** Copies a plan into the draft of a weekend that is already in the calendar. */
export function CopyIntoWeekend({ source: { plan, departed }, weekendId, onCopied }: Props): ReactElement {
  const { office: target, error, refetch } = useOfficePlan(weekendId);
  const { submit, busy } = usePlanWriter(weekendId);

  async function copy(): Promise<void> {
    if (!target) return;
    const { weekend } = target.plan;
    const dutyPhone = weekend.dutyPhone || plan.weekend.dutyPhone;
    const copied = copiedPlan(planWithoutPeople(plan, departed), { ...weekend, dutyPhone });
    // Whoever is in its party already stays.
    const operations = operationsBetween({ ...target.plan, members: [] }, copied);
    if (await submit({ summary: `Copied from ${plan.weekend.name}`, operations, proposal: true }))
      onCopied(weekendId);
  }

  if (!target && error)
    return <Notice tone="red" message={error.message} action={{ label: 'Try again', onPress: refetch }} />;
  if (target && !busy && recordCount(target.plan) > 0) {
    const message = `${target.plan.weekend.name} has a plan already, live or in your draft. Choose another weekend.`;
    return <Notice tone="amber" message={message} />;
  }
  return <ActionButton label="Copy as a draft" busy={busy || !target} onPress={copy} />;
}
