import type { ImportOutcome, ImportPreview } from '@crew-travel/contract/imports/sheets';
import { useState, type ReactElement } from 'react';
import { ActionButton, Chip, Cluster, RowGroup } from '@/components/core';
import { OUTCOME_WORDS } from '@/lib/imports/importWords';
import { PreviewRow } from './PreviewRow';

const PAGE = 50;
const ORDER: ImportOutcome[] = ['gone', 'changed', 'new', 'skipped', 'unchanged'];

interface Props {
  preview: ImportPreview;
  remove: string[];
  Row?: typeof PreviewRow;
}

export function PreviewList({
  preview: { rows, counts },
  remove,
  Row = PreviewRow,
}: Props): ReactElement | null {
  const [chosen, setChosen] = useState<ImportOutcome | null>(null);
  const [limit, setLimit] = useState(PAGE);
  const present = ORDER.filter((outcome) => counts[outcome] > 0);
  const only = present.find((outcome) => outcome === chosen);
  const listed = (only ? [only] : present).flatMap((outcome) =>
    rows.filter((row) => row.outcome === outcome),
  );
  if (listed.length === 0) return null;

  return (
    <>
      {present.length > 1 && (
        <Cluster>
          <Chip label="All" selected={!only} onPress={() => setChosen(null)} />
          {present.map((outcome) => (
            <Chip
              key={outcome}
              label={OUTCOME_WORDS[outcome]}
              selected={outcome === only}
              onPress={() => setChosen(outcome)}
            />
          ))}
        </Cluster>
      )}
      <RowGroup>
        {listed.slice(0, limit).map((row, index) => (
          <Row key={row.id ?? index} row={row} removing={row.id !== null && remove.includes(row.id)} />
        ))}
      </RowGroup>
      {listed.length > limit && (
        <ActionButton
          kind="secondary"
          label={`Show more rows (${listed.length - limit})`}
          onPress={() => setLimit(limit + 4 * PAGE)}
        />
      )}
    </>
  );
}
