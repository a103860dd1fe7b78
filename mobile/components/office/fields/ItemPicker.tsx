import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Drawer, EmptyState, ListRow, SearchField } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { detailsInWords } from '@/lib/board/itemWords';
import { dotted } from '@/lib/itinerary/itemWords';
import { instantText } from '@/lib/time/formats';
import { space } from '@/theme';

interface Props {
  title: string;
  items: readonly PlanItem[];
  onPick: (item: PlanItem) => void;
  onClose: () => void;
}

export function ItemPicker({ title, items, onPick, onClose }: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const found = items
    .filter((item) => matchesSearch(`${item.title} ${detailsInWords(item)}`, search))
    .sort(byStart);
  const pick = (item: PlanItem): void => {
    onPick(item);
    onClose();
  };
  return (
    <Drawer open scroll={false} title={title} onClose={onClose}>
      <SearchField
        label="Search items"
        autoFocus={wide}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => found[0] && found.length === 1 && pick(found[0])}
      />
      <FlatList
        data={found}
        initialNumToRender={20}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        style={styles.toEdges}
        renderItem={({ item }) => (
          <ListRow
            icon={TYPE_ICONS[item.type]}
            title={dotted(item.title, item.flightIata)}
            detail={dotted(
              instantText(item.start.at, item.start.zone),
              countedPeople(item.assigneeIds.length),
            )}
            onPress={() => pick(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState title="No item found" message="Search by title, flight number or place." />
        }
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
});
