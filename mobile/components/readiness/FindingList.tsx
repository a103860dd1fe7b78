import type { ListedFinding } from '@crew-travel/contract/readiness';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, EmptyState, Segmented } from '@/components/core';
import { useDismissal } from '@/hooks/api/usePlanCheck';
import type { OfficeView } from '@/lib/office/officeView';
import { FindingCard } from './FindingCard';

const PAGE = 30;

export function FindingList({
  office,
  findings,
}: {
  office: OfficeView;
  findings: ListedFinding[];
}): ReactElement {
  const { id: weekendId, minRestHours } = office.plan.weekend;
  const dismiss = useDismissal(weekendId);
  const [chosen, setChosen] = useState<'open' | 'dismissed'>('open');
  const [limit, setLimit] = useState(PAGE);
  const open = findings.filter(({ dismissed }) => !dismissed);
  const dismissed = findings.filter((finding) => finding.dismissed);
  const shown = chosen === 'dismissed' && dismissed.length > 0 ? dismissed : open;

  return (
    <>
      {dismissed.length > 0 && (
        <Segmented
          label="Findings"
          value={chosen}
          onChange={setChosen}
          options={[
            { value: 'open', label: `Open ${open.length}` },
            { value: 'dismissed', label: `Dismissed ${dismissed.length}` },
          ]}
        />
      )}
      {shown.length === 0 && <EmptyState icon="checkmark-circle" title="Nothing to fix" />}
      {shown.slice(0, limit).map((finding) => (
        <FindingCard
          key={finding.id}
          weekendId={weekendId}
          finding={finding}
          nameOf={office.nameOf}
          onDismiss={dismiss}
        />
      ))}
      {shown.length > limit && (
        <ActionButton
          kind="secondary"
          label={`Show more of ${shown.length}`}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
      <AppText variant="note" tone="quiet">
        The check runs after every edit{office.drafting ? ', on your draft,' : ''} and takes in the weekends
        on either side. It looks for clashes, transfers that leave before a landing, less than {minRestHours}{' '}
        h of rest before a call, no flight home, nothing planned, and nights with no bed.
      </AppText>
    </>
  );
}
