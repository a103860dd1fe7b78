import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Initials, ListRow, RowGroup, Sheet, StatusChip, Tappable } from '@/components/core';
import { useAccount } from '@/hooks/useAccount';
import { useActing } from '@/hooks/useActing';
import { measure, radius, space, usePalette } from '@/theme';

/** Names whose plan is on screen, for a manager, and changes it. */
export function PersonSwitcher(): ReactElement | null {
  const palette = usePalette();
  const { user, represented } = useAccount();
  const { person, actingAs, actFor } = useActing();
  const [open, setOpen] = useState(false);
  if (represented.length === 0) return null;
  const shown = actingAs?.displayName ?? 'Myself';
  const tone = actingAs ? 'onInk' : 'ink';

  return (
    <>
      <Tappable
        feedback="dim"
        aria-label={`${shown}: switch person`}
        onPress={() => setOpen(true)}
        style={[styles.pill, { backgroundColor: actingAs ? palette.ink : palette.well }]}
      >
        <AppText variant="noteStrong" tone={tone} numberOfLines={2} style={styles.name}>
          {shown}
        </AppText>
        <Icon name="chevron-down" size={14} tone={tone} />
      </Tappable>
      <Sheet small open={open} title="Whose plan?" onClose={() => setOpen(false)}>
        <RowGroup>
          {[user, ...represented].map(({ id, displayName }) => (
            <ListRow
              key={id}
              title={id === user.id ? 'Myself' : displayName}
              leading={<Initials name={displayName} strong={id === person.id} />}
              trailing={id === person.id && <StatusChip label="On screen" />}
              onPress={() => {
                setOpen(false);
                actFor(id === user.id ? null : { id, displayName });
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: measure.touch,
    maxWidth: 140,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  name: { flexShrink: 1 },
});
