import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { ActionButton, FieldShell, ListRow, Note, RowGroup, SearchField } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { instantText } from '@/lib/time/formats';

const MOST_LISTED = 6;

interface Props {
  label: string;
  /** In the order in which to offer them. */
  items: PlanItem[];
  chosen: PlanItem | undefined;
  error?: string;
  onChange: (itemId: string | undefined) => void;
}

function describe({ type, title, start, assigneeIds: { length } }: PlanItem) {
  const detail = `${instantText(start.at, start.zone)} · ${countedPeople(length)}`;
  return { icon: TYPE_ICONS[type], title, detail };
}

export function ItemChoice({ label, items, chosen, error, onChange }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const matching = items.filter((item) =>
    matchesSearch(`${item.title} ${item.flightIata ?? ''} ${item.location}`, search),
  );
  const change = <ActionButton compact kind="quiet" label="Change" onPress={() => onChange(undefined)} />;
  return (
    <FieldShell label={label} error={error}>
      {!chosen && items.length > MOST_LISTED && (
        <SearchField label="Find an item" value={search} onChangeText={setSearch} />
      )}
      {chosen || matching.length > 0 ? (
        <RowGroup>
          {chosen ? (
            <ListRow {...describe(chosen)} actions={change} />
          ) : (
            matching
              .slice(0, MOST_LISTED)
              .map((item) => <ListRow key={item.id} {...describe(item)} onPress={() => onChange(item.id)} />)
          )}
        </RowGroup>
      ) : (
        <Note>No published item with people on it matches.</Note>
      )}
    </FieldShell>
  );
}
