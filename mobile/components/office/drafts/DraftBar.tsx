import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Cluster, Note, StatusChip, ToolButton } from '@/components/core';
import { useDraftActions } from '@/hooks/api/useDraft';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { OfficeView } from '@/lib/office/officeView';
import { radius, space, usePalette } from '@/theme';
import { DraftReview } from './DraftReview';

/** Shows, while drafting, that edits are private, and leads to the preview and to publishing. */
export function DraftBar({ office }: { office: OfficeView }): ReactElement | null {
  const palette = usePalette();
  const wide = useIsWide();
  const [reviewing, setReviewing] = useState(false);
  const { discard } = useDraftActions(office);
  const { draft, conflicts, drafting } = office;
  if (reviewing && draft.length === 0) setReviewing(false);
  if (!drafting) return null;

  return (
    <View role="region" aria-label="Draft" style={[styles.bar, { backgroundColor: palette.amberWash }]}>
      <View style={styles.words}>
        <Cluster>
          <AppText variant="strong">
            {draft.length > 0 ? `Draft: ${counted(draft.length, 'edit')}` : 'Drafting'}
          </AppText>
          {conflicts.length > 0 && <StatusChip tone="red" label={counted(conflicts.length, 'conflict')} />}
        </Cluster>
        <Note>
          {wide ? 'Only you see these edits. Nobody is told until you publish.' : 'Only you see it.'}
        </Note>
      </View>
      {(wide || draft.length === 0) && (
        <ToolButton label={draft.length > 0 ? 'Discard draft' : 'Stop drafting'} onPress={discard} />
      )}
      {draft.length > 0 && (
        <ActionButton
          compact
          label={wide ? 'Review and publish' : 'Review'}
          accessibilityLabel="Review and publish"
          onPress={() => setReviewing(true)}
        />
      )}
      {reviewing && <DraftReview office={office} onClose={() => setReviewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
