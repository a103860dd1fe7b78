import type { Person } from '@crew-travel/contract/people';
import { sameValue } from '@crew-travel/contract/sameValue';
import type { SharingMarks } from '@crew-travel/contract/sharing';
import { noMarks } from '@crew-travel/contract/sharingRules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, FieldShell, Notice, Sheet, SwitchRow } from '@/components/core';
import { PeopleField } from '@/components/office/PeopleField';
import { usePairings, useSharingEdit } from '@/hooks/api/useRooming';
import { useRoomForm } from '@/hooks/rooming/useRoomForm';
import { errorWords, fieldErrors } from '@/lib/api/errors';
import { namesOf } from '@/lib/office/officeView';
import { GroupNameField } from './GroupNameField';

interface Props {
  userId: string;
  people: readonly Person[];
  marks: readonly SharingMarks[];
  onClose: () => void;
}

export function MarksSheet({ userId, people, marks, onClose }: Props): ReactElement {
  const [opened] = useState(marks.find((own) => own.userId === userId) ?? noMarks(userId));
  const { values, change, text, dismiss } = useRoomForm(opened, onClose);
  const { mutate, isPending, error } = useSharingEdit();
  const { single, usualRoommateId, neverWithIds } = values;
  const nameOf = namesOf(people);
  const others = people.filter(({ id }) => id !== userId);
  const refused = fieldErrors(error);
  const past = (usePairings().data ?? []).filter(({ userIds }) => userIds.includes(userId));

  // Only what was changed is sent, so a mark that another coordinator has set meanwhile stands.
  const save = (): void => {
    const changed = Object.entries(values).filter(
      ([name, value]) => !sameValue(value, opened[name as keyof SharingMarks]),
    );
    mutate({ userIds: [userId], ...Object.fromEntries(changed) }, { onSuccess: onClose });
  };

  return (
    <Sheet
      open
      label="Only the office sees this"
      title={nameOf(userId)}
      onClose={dismiss}
      footer={
        <>
          {error && <Notice tone="red" message={errorWords(error)} />}
          <ActionButton label="Save" busy={isPending} onPress={save} />
        </>
      }
    >
      <SwitchRow
        label="Single room"
        detail="Never put with anyone."
        value={single}
        onChange={(on) => change({ single: on, ...(on && { usualRoommateId: null }) })}
      />
      {!single && (
        <>
          <GroupNameField marks={marks} {...text('sharingGroup')} error={refused.sharingGroup} />
          <View>
            <PeopleField
              single
              label="Usual roommate"
              people={others}
              value={usualRoommateId ? [usualRoommateId] : []}
              error={refused.usualRoommateId}
              onChange={([id = null]) => change({ usualRoommateId: id })}
            />
            {usualRoommateId && (
              <ActionButton
                compact
                kind="quiet"
                label="No usual roommate"
                onPress={() => change({ usualRoommateId: null })}
              />
            )}
          </View>
        </>
      )}
      <PeopleField
        label="Never with"
        people={others}
        value={neverWithIds}
        error={refused.neverWithIds}
        onChange={(ids) => change({ neverWithIds: ids })}
      />
      {past.length > 0 && (
        <FieldShell label="Has shared with" hint="They may be put together again, unless you mark otherwise.">
          {past.map(({ userIds: [a, b], weekendName }) => (
            <AppText key={a + b}>
              {nameOf(a === userId ? b : a)}
              <AppText tone="quiet">{` · ${weekendName}`}</AppText>
            </AppText>
          ))}
        </FieldShell>
      )}
    </Sheet>
  );
}
