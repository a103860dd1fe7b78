import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** The small spaced label, in place of the 20 px heading. */
  small?: boolean;
  /** A count, chip or button at the end of the line. */
  trailing?: ReactNode;
}

export function SectionHeading({ title, small = false, trailing }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant={small ? 'label' : 'section'} heading={2} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  title: { flex: 1 },
});
