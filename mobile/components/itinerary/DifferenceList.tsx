import type { Difference } from '@crew-travel/contract/plan/differences';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '@/components/core';
import { typefaces, type Tone } from '@/theme';
import { useLineLimit } from './useLineLimit';

interface Props {
  differences: Difference[];
  tone?: Tone;
  variant?: 'note' | 'body';
  /** The most lines that each may take, where the item's drawer has the rest. */
  lines?: number;
  /** Says which day a moved time is on, where nothing else does. */
  dayOf?(when: string): string;
}

/** Old beside new, in words as well as with a stroke, for screen readers. */
export function DifferenceList({ differences, tone, variant = 'note', lines, dayOf }: Props): ReactElement {
  const lineLimit = useLineLimit(lines);
  const firstDated = differences.find(({ when }) => when)?.label;
  return (
    <View style={styles.list}>
      {differences.map(({ label, now, was, when }) => (
        <AppText key={label} variant={variant} tone={tone} numberOfLines={lineLimit}>
          {label} {now ? 'now ' : 'removed'}
          <Text style={styles.now}>{now}</Text>
          {was ? ', was ' : ''}
          <Text style={styles.was}>{was}</Text>
          {dayOf && when && label === firstDated ? ` (${dayOf(when).replaceAll(' ', '\u00a0')})` : ''}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  now: { fontFamily: typefaces.medium },
  was: { textDecorationLine: 'line-through' },
});
