import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { measure, radius, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger' | 'onHero';

const LOOKS: Record<Kind | 'disabled', { fill?: Tone; border?: Tone; text: Tone }> = {
  primary: { fill: 'ink', text: 'onInk' },
  secondary: { fill: 'card', border: 'rule', text: 'ink' },
  quiet: { text: 'ink' },
  danger: { fill: 'redWash', text: 'red' },
  onHero: { fill: 'onHero', text: 'onAmber' },
  disabled: { fill: 'well', text: 'quiet' },
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  /** A round-ended 44 px button for toolbars and rows, in place of a form's tall one. */
  compact?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact = false,
  grow = false,
  busy = false,
  disabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const look = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel}
      feedback={kind === 'quiet' || kind === 'secondary' ? 'wash' : 'dim'}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        look.fill && { backgroundColor: palette[look.fill] },
        look.border && { borderColor: palette[look.border] },
        style,
      ]}
    >
      {busy && <Spinner tone={look.text} />}
      {!busy && icon && <Icon name={icon} tone={look.text} />}
      <AppText variant="strong" tone={look.text} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** One of the lesser actions in a toolbar, a card or a row. */
export function ToolButton(props: Omit<Props, 'compact' | 'kind'>): ReactElement {
  return <ActionButton compact kind="secondary" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: measure.touch, paddingHorizontal: space.lg, borderRadius: 22 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
