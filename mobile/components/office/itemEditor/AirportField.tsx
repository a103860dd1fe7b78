import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, RowGroup, TextField } from '@/components/core';
import { useAirports } from '@/hooks/api/useWeekends';
import { errorWords } from '@/lib/api/errors';
import { space } from '@/theme';

const MOST_SUGGESTED = 4;

interface Props {
  label: string;
  value: string;
  onChange: (typed: string) => void;
  error?: string;
}

/** Takes an airport's code, and suggests codes for a city's name. */
export function AirportField({ label, value, onChange, error }: Props): ReactElement {
  const { airports, exact, error: failure } = useAirports(value);
  const suggested = exact ? [] : airports.slice(0, MOST_SUGGESTED);
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        placeholder="Code or city"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={exact?.name}
        error={failure && !exact ? errorWords(failure) : error}
        onSubmitEditing={() => suggested[0] && onChange(suggested[0].code)}
      />
      {suggested.length > 0 && (
        <RowGroup>
          {suggested.map(({ code, name, city }) => (
            <ListRow
              key={code}
              title={city}
              detail={name}
              leading={<AppText variant="mono">{code}</AppText>}
              onPress={() => onChange(code)}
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
