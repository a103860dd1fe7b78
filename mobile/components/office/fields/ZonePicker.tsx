import { offsetLabel } from '@crew-travel/contract/time/time';
import { countryName } from '@crew-travel/contract/venues/countries';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppText, ListRow } from '@/components/core';
import { PickerDrawer } from '@/components/forms/PickerDrawer';
import { useAirports } from '@/hooks/api/useWeekends';
import { zoneChoices } from '@/lib/office/zoneChoices';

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

  const automaticRow = automatic && (
    <ListRow title="Automatic" detail={automatic.label} onPress={automatic.onPress} />
  );
  return (
    <PickerDrawer
      title={title}
      search={{
        label: 'Search a circuit, city or zone',
        value: search,
        onChangeText: setSearch,
        onSubmitEditing: () => setEntered(search),
      }}
      found={choices}
      rowOf={({ zone, place, country }) => ({
        title: place,
        detail: dotted(countryName(country), zone),
        trailing: <AppText variant="monoNote">{offsetLabel(at, zone)}</AppText>,
        onPress: () => onPick(zone, country),
      })}
      header={search === '' ? automaticRow : undefined}
      empty={
        searching ? undefined : { title: 'No zone found', message: 'Try the nearest big city or airport.' }
      }
      onClose={onClose}
    />
  );
}
