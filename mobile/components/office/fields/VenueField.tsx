import { findCircuit, searchCircuits, type Circuit } from '@crew-travel/contract/venues/circuits';
import { countryName } from '@crew-travel/contract/venues/countries';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, RowGroup, TextField } from '@/components/core';
import { space } from '@/theme';

const MOST_SUGGESTED = 4;

interface Props {
  value: string;
  error?: string;
  onChangeText: (venue: string) => void;
  /** Called when the venue turns out to be a listed circuit. */
  onLocate: (place: { timezone: string; country: string }) => void;
  onSubmit: () => void;
}

/** Takes any venue, and suggests circuits. */
export function VenueField({ value, error, onChangeText, onLocate, onSubmit }: Props): ReactElement {
  const [isTyped, setTyped] = useState(false);
  const [located, setLocated] = useState(() => findCircuit(value));
  const named = findCircuit(value);
  const suggested =
    isTyped && value.trim().length > 1 && named?.name !== value
      ? searchCircuits(value).slice(0, MOST_SUGGESTED)
      : [];
  const unlocated = named !== located ? named : undefined;

  function locate(circuit: Circuit): void {
    setLocated(circuit);
    onLocate({ timezone: circuit.zone, country: circuit.country });
  }
  function pick(circuit: Circuit): void {
    onChangeText(circuit.name);
    locate(circuit);
  }
  const likeliest = suggested[0] ?? unlocated;

  return (
    <View style={styles.field}>
      <TextField
        label="Venue"
        placeholder="A circuit or its town"
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={(venue) => {
          setTyped(true);
          onChangeText(venue);
        }}
        onBlur={() => unlocated && locate(unlocated)}
        onSubmitEditing={() => (likeliest ? pick(likeliest) : onSubmit())}
      />
      {suggested.length > 0 && (
        <RowGroup>
          {suggested.map((circuit) => (
            <ListRow
              key={circuit.name}
              title={circuit.name}
              detail={[circuit.otherNames[0], countryName(circuit.country)].filter(Boolean).join(', ')}
              onPress={() => pick(circuit)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
