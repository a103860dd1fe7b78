import { hash } from 'node:crypto';
import { itemFindings, type CheckedPlan } from '@crew-travel/contract/checks/itemFindings';
import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { roomFindings } from '@crew-travel/contract/checks/roomFindings';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { compareText } from '@crew-travel/contract/plan/planRecords';

export default function findingsIn(
  checked: CheckedPlan,
  neighbours: CheckedPlan[],
  names: Map<string, string>,
  dismissed: Set<string>,
): ListedFinding[] {
  const nameOf = (userId: string): string => names.get(userId) ?? FORMER_MEMBER;
  return [...itemFindings(checked, neighbours, nameOf), ...roomFindings(checked.plan, nameOf)]
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.message, b.message))
    .map(({ key, at: _at, ...finding }) => {
      const id = hash('sha256', key).slice(0, 32);
      return { ...finding, id, dismissed: dismissed.has(id) };
    });
}
