import type { ReactElement } from 'react';
import { CappedRows } from '@/components/core/CappedRows';
import { FindingRow } from '@/components/office/checks/FindingRow';
import { useOpenFindings } from '@/hooks/api/useChecks';
import type { OfficeView } from '@/lib/office/officeView';

/** What the plan check says of this flight, so that a delay leads straight to the van that must wait. */
export function FlightFindings({
  office,
  itemId,
}: {
  office: OfficeView;
  itemId: string;
}): ReactElement | null {
  const findings = useOpenFindings(office.live.weekend.id)?.filter(({ itemIds }) => itemIds.includes(itemId));
  if (!findings?.length) return null;
  return (
    <CappedRows
      rows={findings}
      draw={(finding) => <FindingRow key={finding.id} office={office} finding={finding} />}
    />
  );
}
