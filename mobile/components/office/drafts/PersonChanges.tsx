import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import type { EntryChange } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Cluster, Initials } from '@/components/core';
import type { NameOf } from '@/lib/office/officeView';
import { space } from '@/theme';

const FIRST_SHOWN = 3;

interface Props {
  name: string;
  changes: EntryChange[];
  nameOf: NameOf;
}

export function PersonChanges({ name, changes, nameOf }: Props): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? changes : changes.slice(0, FIRST_SHOWN);
  return (
    <View style={styles.row}>
      <Initials name={name} size={32} />
      <View style={styles.words}>
        <AppText variant="strong">{name}</AppText>
        {shown.map((change) => (
          <AppText key={change.itemId} variant="note" tone={change.after ? 'quiet' : 'red'}>
            {changeInWords(change, nameOf)}
          </AppText>
        ))}
        {shown.length < changes.length && (
          <Cluster>
            <Chip label={`${changes.length - shown.length} more`} onPress={() => setExpanded(true)} />
          </Cluster>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
});
