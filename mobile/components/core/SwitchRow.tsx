import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { lightPalette, measure, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Note } from './Note';
import { useEcho } from './useEcho';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Pads the row like a ListRow, for use in a RowGroup. */
  inset?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, disabled, inset = false }: Props): ReactElement {
  const palette = usePalette();
  const [isOn, echo] = useEcho(value);
  const webThumb = { activeThumbColor: lightPalette.card };
  return (
    <View style={[styles.row, inset && styles.inset]}>
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        <Note>{detail}</Note>
      </View>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={(chosen) => {
          echo(chosen);
          onChange(chosen);
        }}
        disabled={disabled}
        trackColor={{
          false: palette.edge,
          true: palette === lightPalette ? palette.ink : lightPalette.green,
        }}
        ios_backgroundColor={palette.edge}
        thumbColor={lightPalette.card}
        {...webThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: measure.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
