import { matchRank } from '@crew-travel/contract/text/matching';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, EmptyState } from '@/components/core';
import { usePersonWrites, useTeamNames } from '@/hooks/api/usePeople';
import { errorWords } from '@/lib/api/errors';
import { space } from '@/theme';

interface Props {
  name: string;
  onAdded: (userId: string) => void;
}

/** Offers to add whoever was searched for, unless the team has someone of that very name. */
export function AddPersonRow({ name, onAdded }: Props): ReactElement {
  const { people } = useTeamNames();
  const { add } = usePersonWrites(people);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState('');
  if (people.some(({ displayName }) => matchRank(displayName, name) === 0))
    return (
      <EmptyState
        title="Nobody found"
        message={`${name} is in the team, but is not offered here. Look under People.`}
      />
    );

  function save(): void {
    setBusy(true);
    void add({ displayName: name, role: 'crew' })
      .then(onAdded, (error: unknown) => setFailure(errorWords(error)))
      .finally(() => setBusy(false));
  }
  return (
    <View style={styles.row}>
      <ActionButton
        kind="secondary"
        icon="person-add"
        label={`Add “${name}” to the team`}
        busy={busy}
        onPress={save}
      />
      <AppText variant="note" tone={failure ? 'red' : 'quiet'} aria-live="polite">
        {failure || 'A name is enough for now. Invite them later, under People.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingTop: space.sm },
});
