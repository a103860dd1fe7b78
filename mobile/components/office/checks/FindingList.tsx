import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import { useState, type ReactElement } from 'react';
import { Segmented, StatusChip } from '@/components/core';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { useSearch } from '@/hooks/ui/useSearch';
import type { OfficeView } from '@/lib/office/officeView';
import { FindingButtons } from './FindingButtons';
import { FindingRow } from './FindingRow';
import { findingChip, namesInFull } from './findingWords';

export function FindingList({
  office,
  findings,
}: {
  office: OfficeView;
  findings: ListedFinding[];
}): ReactElement {
  const { id: weekendId, minRestHours } = office.plan.weekend;
  const [chosen, setChosen] = useState<'open' | 'dismissed'>('open');
  const open = findings.filter(({ dismissed }) => !dismissed);
  const dismissed = findings.filter((finding) => finding.dismissed);
  const search = useSearch(chosen === 'dismissed' && dismissed.length > 0 ? dismissed : open, (finding) => [
    findingChip(finding).label,
    finding.message,
    ...finding.userIds.map(office.nameOf),
  ]);

  const columns: Column<ListedFinding>[] = [
    { title: 'Kind', width: 160, cell: (finding) => <StatusChip {...findingChip(finding)} /> },
    {
      title: 'Finding',
      cell: (finding) => [finding.message, namesInFull(finding, office.nameOf)].filter(Boolean).join('\n'),
    },
  ];
  const views = dismissed.length > 0 && (
    <Segmented
      label="Findings"
      value={chosen}
      onChange={setChosen}
      options={[
        { value: 'open', label: `Open ${open.length}` },
        { value: 'dismissed', label: `Dismissed ${dismissed.length}` },
      ]}
    />
  );

  return (
    <DeskTable
      search={search}
      keyOf={({ id }) => id}
      columns={columns}
      rowTestID="finding"
      actions={{ width: 160, of: (finding) => <FindingButtons weekendId={weekendId} finding={finding} /> }}
      phoneRow={(finding) => <FindingRow office={office} finding={finding} />}
      tools={
        findings.length > 0 && <DeskTools search={search} searchLabel="Person, item or kind" views={views} />
      }
      empty={{ icon: 'checkmark-circle', title: 'Nothing to fix' }}
      note={`The check runs after every edit${office.drafting ? ', on your draft,' : ''} and takes in the weekends on either side. It follows each person’s journey, and looks for clashes, missed connections, cancelled flights, anything before they arrive or after they leave, unlikely flight times, no ride, less than ${minRestHours} h of rest before a call, no flight home, nothing planned, and nights with no bed.`}
    />
  );
}
