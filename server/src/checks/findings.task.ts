import { hash } from 'node:crypto';
import { planFindings } from '@crew-travel/contract/checks/planFindings';
import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { PlanWithStatus } from '@crew-travel/contract/journey/planJourneys';
import { findAirport } from '../flightData/airports';

export default function findingsIn(
  checked: PlanWithStatus,
  neighbours: PlanWithStatus[],
  names: Map<string, string>,
  dismissed: Set<string>,
  departed: Set<string>,
): ListedFinding[] {
  const nameOf = (userId: string): string => names.get(userId) ?? FORMER_MEMBER;
  return planFindings(checked, neighbours, { nameOf, findAirport, departed }).map(
    ({ key, at: _at, cause: _cause, ...finding }) => {
      const id = hash('sha256', key).slice(0, 32);
      return { ...finding, id, dismissed: dismissed.has(id) };
    },
  );
}
