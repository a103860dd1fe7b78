import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTextScale } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Note } from './Note';
import { Tappable } from './Tappable';

/** With less room than this beside it, what trails goes under the words. */
const LEAST_WORDS_WIDTH = 110;

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A tile or initials, in place of the icon. */
  leading?: ReactNode;
  /** A chip or figure at the end. It is part of what is tapped, so put buttons in `actions`. */
  trailing?: ReactNode;
  /** Buttons beside the row, outside its tap target. */
  actions?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  actions,
  children,
  onPress,
  destructive = false,
  accessibilityLabel,
  testID,
}: Props): ReactElement {
  const textScale = useTextScale();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} />)}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * textScale }]}>
          <AppText variant="strong" tone={destructive ? 'red' : 'ink'}>
            {title}
          </AppText>
          <Note>{detail}</Note>
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !actions && <Icon name="chevron-forward" size={16} tone="quiet" />}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Tappable feedback="wash" aria-label={accessibilityLabel} onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
});
