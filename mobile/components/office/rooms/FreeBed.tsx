import { nightCount, type Nights } from '@crew-travel/contract/plan/roomNights';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '@/components/core';
import { nightsText } from '@/lib/rooms/nightWords';
import { space, usePalette } from '@/theme';
import { across, type GridLayout } from './gridLayout';

const WIDTH_FOR_WORDS = 100;

interface Props {
  run: Nights;
  roomName: string;
  /** Whoever is in hand fits here. */
  inviting: boolean;
  layout: GridLayout;
  onPress: () => void;
}

export function FreeBed({ run, roomName, inviting, layout, onPress }: Props): ReactElement {
  const palette = usePalette();
  const tone = inviting ? 'ink' : 'quiet';
  return (
    <Tappable
      aria-label={`Free bed in ${roomName}, ${nightsText(run)}`}
      onPress={onPress}
      style={across(layout, run)}
    >
      <View
        style={[
          styles.bed,
          inviting
            ? { borderColor: palette.amber, backgroundColor: palette.amberWash }
            : { borderColor: palette.edge },
        ]}
      >
        <Icon name={inviting ? 'arrow-down' : 'add'} size={15} tone={tone} />
        {nightCount(run) * layout.nightWidth >= WIDTH_FOR_WORDS && (
          <AppText variant="note" tone={tone} numberOfLines={1}>
            {inviting ? 'Put here' : 'Free bed'}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bed: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    margin: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 10,
  },
});
