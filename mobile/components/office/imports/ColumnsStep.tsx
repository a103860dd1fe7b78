import type { ImportChoices, ImportPreview } from '@crew-travel/contract/imports/sheets';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ChoiceField, Drawer, ListRow, Note, Notice, StatusChip } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

interface Props {
  preview: ImportPreview;
  onChoose: (choices: ImportChoices) => void;
}

export function ColumnsStep({ preview: { columns, fields, questions }, onChoose }: Props): ReactElement {
  const wide = useIsWide();
  const [openLetter, setOpenLetter] = useState<string | null>(null);
  const open = columns.find(({ letter }) => letter === openLetter);

  function assign(letter: string, field: string): void {
    // With a row for each person, every flight has a date, a time and so on of its own.
    const hasLegs = columns.filter((column) => column.field === 'flightIata').length > 1;
    const isShared = hasLegs || ['', 'people', 'name', 'groups', 'mark', 'flightIata'].includes(field);
    const replaced = columns.filter((column) => !isShared && column.field === field);
    onChoose({
      columns: { ...Object.fromEntries(replaced.map((column) => [column.letter, ''])), [letter]: field },
    });
    setOpenLetter(null);
  }

  return (
    <>
      {questions
        .filter(({ remedy, row }) => remedy === 'columns' && row === null)
        .map(({ key, message }) => (
          <Notice key={key} message={message} />
        ))}
      <AppText tone="quiet">Choose a column to change what it is read as.</AppText>
      <View style={styles.grid}>
        {columns.map(({ letter, heading, field, samples }) => {
          const label = fields.find(({ value }) => value === field)?.label ?? 'Not used';
          return (
            <Card key={letter} flush style={wide ? styles.third : styles.whole}>
              <ListRow
                leading={
                  <AppText variant="mono" tone="quiet">
                    {letter}
                  </AppText>
                }
                title={heading || 'No heading'}
                accessibilityLabel={`Column ${letter}, ${heading}: ${label}`}
                trailing={
                  <StatusChip label={label} tone={field ? 'ink' : samples.length > 0 ? 'amber' : 'neutral'} />
                }
                onPress={() => setOpenLetter(letter)}
              >
                <Note numberOfLines={1}>{samples.join(' · ') || 'Empty'}</Note>
              </ListRow>
            </Card>
          );
        })}
      </View>
      {open && (
        <Drawer
          open
          small
          title={`Column ${open.letter}: ${open.heading}`}
          onClose={() => setOpenLetter(null)}
        >
          <ChoiceField
            label="Read it as"
            options={[...fields, { value: '', label: 'Not used' }]}
            value={open.field ?? ''}
            onChange={(field) => assign(open.letter, field)}
          />
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { width: '100%' },
  third: { width: '32.6%' },
});
