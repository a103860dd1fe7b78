import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  title: string;
  /** What to do next, or what will make something appear. */
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, action, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      {icon && <IconTile name={icon} size={52} />}
      <View style={styles.words}>
        <AppText variant="card" style={styles.centred}>
          {title}
        </AppText>
        {message ? (
          <AppText tone="quiet" style={styles.centred}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <ActionButton compact {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg, paddingVertical: 48 },
  words: { gap: space.xs, maxWidth: 360, width: '100%' },
  centred: { textAlign: 'center' },
});
