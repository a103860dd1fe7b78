import { offsetLabel } from '@crew-travel/contract/time/time';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, EmptyState, ListRow, SearchField, Drawer } from '@/components/core';
import { useAirports } from '@/hooks/api/useWeekends';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { zoneChoices } from '@/lib/office/zoneChoices';
import { space } from '@/theme';

interface Props {
  title: string;
  /** The instant for which offsets are shown. */
  at: string;
  onPick: (zone: string) => void;
  onClose: () => void;
  /** A first row that takes a chosen zone away. */
  automatic?: { label: string; onPress: () => void };
}

export function ZonePicker({ title, at, onPick, onClose, automatic }: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const { airports, searching } = useAirports(search);
  const choices = zoneChoices(search, airports);
  return (
    <Drawer open scroll={false} title={title} onClose={onClose}>
      <SearchField
        label="Search a city, airport or zone"
        autoFocus={wide}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => search !== '' && choices[0] && onPick(choices[0].zone)}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.toEdges}>
        {automatic && search === '' && (
          <ListRow title="Automatic" detail={automatic.label} onPress={automatic.onPress} />
        )}
        {choices.map(({ zone, place }) => (
          <ListRow
            key={`${zone} ${place}`}
            title={place}
            detail={zone}
            trailing={<AppText variant="monoNote">{offsetLabel(at, zone)}</AppText>}
            onPress={() => onPick(zone)}
          />
        ))}
        {choices.length === 0 && !searching && (
          <EmptyState title="No zone found" message="Try the nearest big city or airport." />
        )}
      </ScrollView>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
});
