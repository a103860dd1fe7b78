import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { atTextScale, radius, space, typefaces, usePalette } from '@/theme';
import { FieldShell, type FieldWords } from './FieldShell';
import { Icon, type IconName } from './Icon';
import { useEcho } from './useEcho';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldWords {
  /** Keeps the label for screen readers only, as in a search box or a table's cell. */
  hideLabel?: boolean;
  /** For times, codes and amounts. */
  mono?: boolean;
  icon?: IconName;
  /** An icon button inside the field's end. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  mono = false,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [value, echo] = useEcho(input.value);
  const outline = error ? palette.red : focused ? palette.ink : palette.edge;
  return (
    <FieldShell label={hideLabel ? undefined : label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: input.editable === false ? palette.well : palette.card },
          { borderColor: outline },
          focused && [styles.focused, { outlineColor: outline }],
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.quiet}
          {...input}
          value={value}
          onChangeText={(typed) => {
            echo(typed);
            input.onChangeText?.(typed);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            atTextScale(styles.input),
            input.multiline && styles.multiline,
            { color: palette.ink, fontFamily: mono ? typefaces.mono : typefaces.regular },
          ]}
        />
        {trailing}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.tile },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    // Under 16 px, Safari on a phone zooms the page when the field takes focus.
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
