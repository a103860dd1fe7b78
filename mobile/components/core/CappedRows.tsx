import { useState, type ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { RowGroup } from './RowGroup';

const STEP = 50;

interface Props<Row> {
  rows: readonly Row[];
  draw: (row: Row) => ReactElement;
}

/** A season's records, drawn a few screens at a time. */
export function CappedRows<Row>({ rows, draw }: Props<Row>): ReactElement | null {
  const [shown, setShown] = useState(STEP);
  if (rows.length === 0) return null;
  return (
    <>
      <RowGroup>{rows.slice(0, shown).map(draw)}</RowGroup>
      {rows.length > shown && (
        <ActionButton
          kind="secondary"
          label={`Show more (${rows.length - shown})`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
