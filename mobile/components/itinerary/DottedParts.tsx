import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';

interface Props extends Pick<ComponentProps<typeof AppText>, 'variant' | 'tone'> {
  parts: string[];
}

/** A line that breaks between its parts, so that no time is parted from its name. */
export function DottedParts({ parts, ...text }: Props): ReactElement {
  return (
    <View style={styles.parts}>
      {parts.map((part, index) => (
        <AppText key={part} {...text} style={styles.part}>
          {index < parts.length - 1 ? `${part} · ` : part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { maxWidth: '100%' },
});
