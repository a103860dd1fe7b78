import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { ToolButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LOOKS = {
  neutral: { fill: 'well', text: 'ink', icon: 'information-circle' },
  amber: { fill: 'amberWash', text: 'ink', icon: 'alert-circle' },
  red: { fill: 'redWash', text: 'red', icon: 'warning' },
  green: { fill: 'greenWash', text: 'green', icon: 'checkmark-circle' },
} satisfies Record<string, { fill: Tone; text: Tone; icon: IconName }>;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** The most that its text may grow, where it stays on screen. */
  mostScale?: number;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  mostScale,
  children,
  style,
  testID,
}: Props): ReactElement {
  const palette = usePalette();
  const look = LOOKS[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: palette[look.fill] }, style]}
    >
      <View style={styles.main}>
        <Icon name={icon ?? look.icon} tone={look.text} />
        <View style={styles.words}>
          {title ? (
            <AppText variant="noteStrong" tone={look.text} maxFontSizeMultiplier={mostScale}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="note" tone={look.text} maxFontSizeMultiplier={mostScale}>
            {message}
          </AppText>
          {children}
        </View>
      </View>
      {action && <ToolButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  action: { marginVertical: 6, marginRight: -6 },
});
