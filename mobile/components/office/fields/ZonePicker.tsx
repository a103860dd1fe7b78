import { offsetLabel } from '@crew-travel/contract/time/time';
import { countryName } from '@crew-travel/contract/venues/countries';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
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
  onPick: (zone: string, country: string) => void;
  onClose: () => void;
  /** A first row that takes a chosen zone away. */
  automatic?: { label: string; onPress: () => void };
}

export function ZonePicker({ title, at, onPick, onClose, automatic }: Props): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const { airports, searching } = useAirports(search);
  const choices = zoneChoices(search, airports);
  // Enter may come before the airports do, and must not take whatever happens to lead until then.
  const [entered, setEntered] = useState<string>();
  const takeFirst = useEffectEvent(() => choices[0] && onPick(choices[0].zone, choices[0].country));
  const isSettled = search !== '' && entered === search && !searching;
  useEffect(() => {
    if (isSettled) takeFirst();
  }, [isSettled]);

  return (
    <Drawer open scroll={false} title={title} onClose={onClose}>
      <SearchField
        label="Search a circuit, city or zone"
        autoFocus={wide}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => setEntered(search)}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.toEdges}>
        {automatic && search === '' && (
          <ListRow title="Automatic" detail={automatic.label} onPress={automatic.onPress} />
        )}
        {choices.map(({ zone, place, country }) => (
          <ListRow
            key={`${zone} ${place}`}
            title={place}
            detail={[countryName(country), zone].filter(Boolean).join(' · ')}
            trailing={<AppText variant="monoNote">{offsetLabel(at, zone)}</AppText>}
            onPress={() => onPick(zone, country)}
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
