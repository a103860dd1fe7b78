import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import { PickerDrawer } from '@/components/forms/PickerDrawer';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { detailsInWords } from '@/lib/board/itemWords';
import { instantText } from '@/lib/time/formats';

interface Props {
  title: string;
  items: readonly PlanItem[];
  onPick: (item: PlanItem) => void;
  onClose: () => void;
}

export function ItemPicker({ title, items, onPick, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const found = items
    .filter((item) => matchesSearch(`${item.title} ${detailsInWords(item)}`, search))
    .sort(byStart);
  const pick = (item: PlanItem): void => {
    onPick(item);
    onClose();
  };
  const pickOnlyMatch = () => found[0] && found.length === 1 && pick(found[0]);
  return (
    <PickerDrawer
      title={title}
      search={{
        label: 'Search items',
        value: search,
        onChangeText: setSearch,
        onSubmitEditing: pickOnlyMatch,
      }}
      found={found}
      rowOf={(item) => ({
        icon: TYPE_ICONS[item.type],
        title: dotted(item.title, item.flightIata),
        detail: dotted(instantText(item.start.at, item.start.zone), countedPeople(item.assigneeIds.length)),
        onPress: () => pick(item),
      })}
      empty={{ title: 'No item found', message: 'Search by title, flight number or place.' }}
      onClose={onClose}
    />
  );
}
