import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/components/core';
import { measure, radius, space, usePalette } from '@/theme';

const IMPORT_STEPS = ['Sheet', 'Columns', 'Review'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

interface Props {
  step: ImportStep;
  onChoose: (step: ImportStep) => void;
}

export function StepBar({ step, onChoose }: Props): ReactElement {
  const palette = usePalette();
  const reached = IMPORT_STEPS.indexOf(step);
  return (
    <View style={styles.bar}>
      {IMPORT_STEPS.map((name, index) => (
        <Tappable
          key={name}
          aria-label={`Step ${index + 1} of ${IMPORT_STEPS.length}: ${name}`}
          disabled={step === 'Sheet' || name === step}
          onPress={() => onChoose(name)}
          style={styles.step}
        >
          <View style={[styles.line, { backgroundColor: index <= reached ? palette.ink : palette.rule }]} />
          <AppText variant="label" tone={name === step ? 'ink' : 'quiet'}>
            {name}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  step: { flex: 1, minHeight: measure.touch, justifyContent: 'center', gap: space.sm },
  line: { height: 3, borderRadius: radius.round },
});
