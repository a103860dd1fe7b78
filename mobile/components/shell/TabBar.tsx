import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable, type IconName } from '@/components/core';
import { useChatBadge } from '@/hooks/api/useChat';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { measure, radius, usePalette } from '@/theme';

const ICONS: Record<string, IconName> = {
  Itinerary: 'time',
  Room: 'bed',
  Documents: 'ticket',
  Chat: 'chatbubble',
  More: 'ellipsis-horizontal',
};
const MOST_SHOWN = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const unread = useChatBadge(useWeekendId());
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: palette.page, borderColor: palette.rule, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const badge = name === 'Chat' ? unread : 0;
          const open = (): void => {
            const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (selected || press.defaultPrevented) return;
            if (Platform.OS === 'ios') void selectionAsync();
            navigation.navigate(name);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={badge > 0 ? `${name}, ${badge} unread` : name}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.mark, selected && { backgroundColor: palette.ink }]}>
                <Icon name={ICONS[name] ?? 'ellipse'} size={20} tone={selected ? 'onInk' : 'quiet'} />
                {badge > 0 && (
                  <View style={[styles.badge, { backgroundColor: palette.amber }]}>
                    <AppText variant="monoNote" tone="onAmber" allowFontScaling={false}>
                      {badge > MOST_SHOWN ? `${MOST_SHOWN}+` : badge}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText
                variant="noteStrong"
                tone={selected ? 'ink' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.name}
              >
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: measure.column, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  mark: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 31,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
  },
  name: { fontSize: 12, letterSpacing: -0.3 },
});
