import { planAfterFix } from '@crew-travel/contract/checks/fixes';
import type { Fix, ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { randomUUID } from 'expo-crypto';
import { useOfficePlan, usePlanWriter } from '@/hooks/api/usePlan';
import { findingChip } from './findingWords';

interface Fixer {
  apply: (fix: Fix) => Promise<boolean>;
  busy: boolean;
  drafting: boolean;
}

export function useFix(weekendId: string, finding: ListedFinding): Fixer {
  const { office } = useOfficePlan(weekendId);
  const { submit, busy } = usePlanWriter(weekendId);
  async function apply(fix: Fix): Promise<boolean> {
    if (!office) return false;
    const operations = operationsBetween(office.plan, planAfterFix(office.plan, fix, randomUUID));
    return submit({ summary: `Fixed “${findingChip(finding).label}”`, operations });
  }
  return { apply, busy, drafting: office?.drafting ?? false };
}
