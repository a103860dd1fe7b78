import type { ImportKind } from '@crew-travel/contract/imports/sheets';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, Note, RowGroup, SectionHeading } from '@/components/core';
import { IMPORT_WORDS } from '@/lib/imports/importWords';
import { space } from '@/theme';
import { DeskColumns } from './DeskColumns';
import { PasteBox, type Pasting } from './PasteBox';

interface Props extends Pasting {
  kind: ImportKind;
  onChooseFile: () => void;
}

export function SourceStep({ kind, onChooseFile, ...pasting }: Props): ReactElement {
  const { lead, examples, more } = IMPORT_WORDS[kind];
  const source = (
    <>
      <AppText tone="quiet">{lead}</AppText>
      <RowGroup>
        <ListRow
          icon="document-attach"
          title="Choose a file"
          detail={pasting.reading ? 'Reading…' : '.xlsx or CSV, up to 5 MB'}
          accessibilityLabel="Choose a file"
          onPress={onChooseFile}
        />
      </RowGroup>
      <PasteBox
        {...pasting}
        label="Cells from a spreadsheet"
        placeholder="Or paste them here"
        action="Read the cells"
      />
    </>
  );
  return (
    <DeskColumns side={source}>
      {Object.entries(examples).map(([title, example]) => (
        <Fragment key={title}>
          <SectionHeading small title={title} />
          <Card>
            {example.map((cells, row) => (
              <View key={row} style={styles.row}>
                {cells.map((text) => (
                  <AppText
                    key={text}
                    variant={row === 0 ? 'noteStrong' : 'note'}
                    tone={row === 0 ? 'ink' : 'quiet'}
                    style={styles.cell}
                  >
                    {text}
                  </AppText>
                ))}
              </View>
            ))}
          </Card>
        </Fragment>
      ))}
      <Note>{more}</Note>
    </DeskColumns>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1 },
});
