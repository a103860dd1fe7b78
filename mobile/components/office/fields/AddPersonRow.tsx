import { matchRank } from '@crew-travel/contract/text/matching';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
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
  const { mutate, isPending, error } = useMutation({ mutationFn: add, onSuccess: onAdded });
  if (people.some(({ displayName }) => matchRank(displayName, name) === 0))
    return (
      <EmptyState
        title="Nobody found"
        message={`${name} is in the team, but is not offered here. Look under People.`}
      />
    );
  return (
    <View style={styles.row}>
      <ActionButton
        kind="secondary"
        icon="person-add"
        label={`Add “${name}” to the team`}
        busy={isPending}
        onPress={() => mutate({ displayName: name, role: 'crew' })}
      />
      <AppText variant="note" tone={error ? 'red' : 'quiet'} aria-live="polite">
        {error ? errorWords(error) : 'A name is enough for now. Invite them later, under People.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingTop: space.sm },
});
