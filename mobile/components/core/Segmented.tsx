import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { measure, radius, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Two to four views of one screen. For a form's choice, see ChoiceField. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.well }, style]}
    >
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            { borderColor: palette.well },
            option.value === value && { backgroundColor: palette.ink },
          ]}
        >
          <AppText
            variant="noteStrong"
            tone={option.value === value ? 'onInk' : 'quiet'}
            style={styles.label}
          >
            {option.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: measure.touch / 2 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: measure.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    borderWidth: 4,
  },
  label: { textAlign: 'center' },
});
