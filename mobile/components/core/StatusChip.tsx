import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type StatusTone = 'neutral' | 'amber' | 'red' | 'green' | 'ink';

export type Status = { label: string; tone: StatusTone };

const LOOKS: Record<StatusTone, { fill: Tone; text: Tone }> = {
  neutral: { fill: 'well', text: 'quiet' },
  amber: { fill: 'amber', text: 'onAmber' },
  red: { fill: 'redWash', text: 'red' },
  green: { fill: 'greenWash', text: 'green' },
  ink: { fill: 'ink', text: 'onInk' },
};

interface Props {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  mostScale?: number;
}

export function StatusChip({ label, tone = 'neutral', icon, mostScale }: Props): ReactElement {
  const palette = usePalette();
  const look = LOOKS[tone];
  // The outer row keeps the chip at its own width in a column, and centred in a row.
  return (
    <View style={styles.holder}>
      <View style={[styles.chip, { backgroundColor: palette[look.fill] }]}>
        {icon && <Icon name={icon} size={13} tone={look.text} />}
        <AppText variant="noteStrong" tone={look.text} maxFontSizeMultiplier={mostScale} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
