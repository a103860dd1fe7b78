import type { Person } from '@crew-travel/contract/people/people';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { sharingEditSchema, type SharingMarks } from '@crew-travel/contract/rooms/sharing';
import { noMarks } from '@crew-travel/contract/rooms/sharingRules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, FieldShell, SwitchRow } from '@/components/core';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { PeopleField } from '@/components/office/fields/PeopleField';
import { usePairings, useSharingEdit } from '@/hooks/api/useRooms';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { namesOf } from '@/lib/office/officeView';
import { GroupNameField } from './GroupNameField';

interface Props {
  userId: string;
  people: readonly Person[];
  marks: readonly SharingMarks[];
  onClose: () => void;
}

export function MarksDrawer({ userId, people, marks, onClose }: Props): ReactElement {
  const [opened] = useState(marks.find((own) => own.userId === userId) ?? noMarks(userId));
  const form = useCheckedForm(opened);
  const { values, change, text, errors: refused } = form;
  const send = useSharingEdit();
  const { single, usualRoommateId, neverWithIds } = values;
  const nameOf = namesOf(people);
  const others = people.filter(({ id }) => id !== userId);

  const past = (usePairings().data ?? []).filter(({ userIds }) => userIds.includes(userId));

  // Only what was changed is sent, so a mark that another coordinator has set meanwhile stands.
  const save = (): Promise<boolean> => {
    const changed = Object.entries(values).filter(
      ([name, value]) => !sameValue(value, opened[name as keyof SharingMarks]),
    );
    return form.submit(
      () => sharingEditSchema.parse({ userIds: [userId], ...Object.fromEntries(changed) }),
      send,
    );
  };

  return (
    <FormDrawer
      label="Only the office sees this"
      title={nameOf(userId)}
      form={form}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    >
      <SwitchRow
        label="Single room"
        detail="Never put with anyone."
        value={single}
        onChange={(on) => change({ single: on, ...(on && { usualRoommateId: null }) })}
      />
      {!single && (
        <>
          <GroupNameField marks={marks} {...text('sharingGroup')} />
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
    </FormDrawer>
  );
}
