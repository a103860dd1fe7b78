import type { HistoryEntry } from '@crew-travel/contract/planChanges';
import { instantInWords } from '@crew-travel/contract/time';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  EmptyState,
  ErrorState,
  Initials,
  ListRow,
  LoadingState,
  RowGroup,
  StatusChip,
} from '@/components/core';
import { HISTORY_PAGE, usePlanHistory } from '@/hooks/api/usePlanHistory';
import { errorWords } from '@/lib/api/errors';
import { countedPeople } from '@/lib/office/counted';
import type { OfficeView } from '@/lib/office/officeView';

interface Props {
  office: OfficeView;
  before?: number;
  onOpen: (entry: HistoryEntry) => void;
}

/** A page of the history, which goes on into the next when asked. */
export function HistoryPage({ office, before, onOpen }: Props): ReactElement | null {
  const { id, timezone } = office.live.weekend;
  const { data: entries, error, refetch } = usePlanHistory(id, before);
  const [continued, setContinued] = useState(false);
  if (!entries)
    return error ? <ErrorState message={errorWords(error)} onRetry={refetch} /> : <LoadingState />;

  const last = entries.at(-1);
  if (!last) {
    return before ? null : (
      <EmptyState
        icon="time"
        title="No changes yet"
        message="Every saved edit, import and published draft is listed here, and can be undone."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            leading={<Initials name={office.nameOf(entry.authorId)} />}
            title={entry.summary}
            detail={`${office.nameOf(entry.authorId)} · ${instantInWords(entry.createdAt, timezone)} · ${entry.affectedCount > 0 ? countedPeople(entry.affectedCount) : 'nobody'} affected`}
            trailing={entry.undone && <StatusChip label="Undone" />}
            onPress={() => onOpen(entry)}
          />
        ))}
      </RowGroup>
      {entries.length === HISTORY_PAGE &&
        (continued ? (
          <HistoryPage office={office} before={last.number} onOpen={onOpen} />
        ) : (
          <ActionButton kind="secondary" label="Show earlier changes" onPress={() => setContinued(true)} />
        ))}
    </>
  );
}
