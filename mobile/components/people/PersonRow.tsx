import type { Person } from '@crew-travel/contract/people';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Initials, StatusChip, Tappable } from '@/components/core';
import { space, usePalette } from '@/theme';
import { ROLE_NAMES, STATE_CHIPS } from './personWords';

interface Props {
  person: Person;
  wide: boolean;
  onPress: (userId: string) => void;
}

export function PersonRow({ person, wide, onPress }: Props): ReactElement {
  const palette = usePalette();
  const { id, displayName, email, phone, role, groups, state } = person;
  const position = [ROLE_NAMES[role], ...groups].join(' · ');
  return (
    <Tappable
      role="button"
      accessibilityLabel={`${displayName}, ${position}, ${STATE_CHIPS[state].label}`}
      onPress={() => onPress(id)}
      style={[styles.row, { borderColor: palette.rule }]}
    >
      <Initials name={displayName} />
      <View style={styles.column}>
        <AppText variant="strong" tone={state === 'deactivated' ? 'quiet' : 'ink'}>
          {displayName}
        </AppText>
        {!wide && (
          <AppText variant="note" tone="quiet">
            {position}
          </AppText>
        )}
        {!wide && phone ? (
          <AppText variant="monoNote" tone="quiet">
            {phone}
          </AppText>
        ) : null}
      </View>
      {wide && (
        <>
          <AppText style={styles.column}>{position}</AppText>
          <AppText tone="quiet" style={styles.column}>
            {email}
          </AppText>
          <AppText variant="monoNote" style={styles.phone}>
            {phone}
          </AppText>
        </>
      )}
      <View style={wide && styles.state}>
        <StatusChip {...STATE_CHIPS[state]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  column: { flex: 1 },
  phone: { width: 170 },
  state: { width: 130, alignItems: 'flex-end' },
});
