import type { HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton, EmptyState, ListRow, RowGroup, StatusChip } from '@/components/core';
import { DeskRow, type Column } from '@/components/office/tables/DeskRow';
import { useFitsColumns } from '@/components/office/tables/useFitsColumns';
import { ReadState } from '@/components/loading/ReadState';
import { HISTORY_PAGE, usePlanHistory } from '@/hooks/api/usePlan';
import type { OfficeView } from '@/lib/office/officeView';
import { instantText } from '@/lib/time/formats';

interface Props {
  office: OfficeView;
  before?: number;
  onOpen: (entry: HistoryEntry) => void;
}

const reach = ({ affectedCount }: HistoryEntry): string =>
  `${affectedCount > 0 ? countedPeople(affectedCount) : 'nobody'} affected`;

const undoneChip = ({ undone }: HistoryEntry): ReactNode => undone && <StatusChip label="Undone" />;

/** A page of the history, which goes on into the next when asked. */
export function HistoryPage({ office, before, onOpen }: Props): ReactElement | null {
  const { id, timezone } = office.live.weekend;
  const wide = useFitsColumns();
  const read = usePlanHistory(id, before);
  const entries = read.data;
  const [continued, setContinued] = useState(false);
  if (!entries) return <ReadState reads={[read]} />;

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
  const author = ({ authorId }: HistoryEntry): string => office.nameOf(authorId);
  const when = ({ createdAt }: HistoryEntry): string => instantText(createdAt, timezone);
  const columns: Column<HistoryEntry>[] = [
    { title: 'When', look: 'code', width: 200, cell: when },
    { title: 'What', look: 'name', flex: 3, cell: ({ summary }) => summary },
    { title: 'Who', cell: author },
    { title: 'Affected', look: 'quiet', width: 140, cell: reach },
    { title: 'Undone', width: 70, cell: undoneChip },
  ];

  return (
    <>
      <RowGroup>
        {entries.map((entry) =>
          wide ? (
            <DeskRow key={entry.id} row={entry} columns={columns} onPress={() => onOpen(entry)} />
          ) : (
            <ListRow
              key={entry.id}
              title={entry.summary}
              detail={`${author(entry)} · ${reach(entry)}\n${when(entry)}`}
              trailing={undoneChip(entry)}
              onPress={() => onOpen(entry)}
            />
          ),
        )}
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
